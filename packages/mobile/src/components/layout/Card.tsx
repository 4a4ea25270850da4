import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

export interface CardProps {
  children: ReactNode;
  /** Makes the card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Replaces the border with a shadow, for use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A padded, outlined surface that spaces its children vertically. */
export function Card({ children, onPress, accessibilityLabel, isFloating, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFloating && styles.floating, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { paddingVertical: spacing.m, boxShadow: shadows.floating },
}));
