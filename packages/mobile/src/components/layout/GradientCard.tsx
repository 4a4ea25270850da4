import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { Card, type CardProps } from './Card';

/** The near-black card for a screen's main figure. Its text colors are onFill and onFillMuted. */
export function GradientCard({ children, style, ...props }: Omit<CardProps, 'isFloating'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Card {...props} style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  card: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.page,
    borderRadius: radius.sheet,
    borderWidth: scheme === 'dark' ? 1 : 0,
    backgroundColor: colors.gradientStart,
    overflow: 'hidden',
  },
}));
