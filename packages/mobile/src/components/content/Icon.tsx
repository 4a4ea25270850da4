import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useFontScale } from '../../hooks';
import { useTheme, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

const DEFAULT_SIZE = 22;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative Lucide icon; the enclosing control or adjacent text carries the label. */
export function Icon(props: IconProps) {
  const { icon: Glyph, size = DEFAULT_SIZE, color = 'text', strokeWidth = 1.8, isFilled } = props;
  const value = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} strokeWidth={strokeWidth} fill={isFilled ? value : 'none'} />
    </View>
  );
}

/** An Icon beside text, which grows at half the rate of that text. */
export function InlineIcon({ size = DEFAULT_SIZE, ...props }: IconProps) {
  return <Icon {...props} size={(size * (1 + useFontScale())) / 2} />;
}
