import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

/** The bar at the bottom of a screen that holds its primary action. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.m);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.m,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
