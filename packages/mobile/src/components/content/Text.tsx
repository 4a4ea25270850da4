import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '../../hooks';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

// Like the system's text styles, large variants scale less than body text.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.3,
  display: 1.4,
  title: 1.5,
  header: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text in one of the theme's variants and colors. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
