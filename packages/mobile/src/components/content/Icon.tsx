import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative Lucide icon; the enclosing control or adjacent text carries the label. */
export function Icon(props: IconProps) {
  const { icon: Glyph, size = 22, color = 'text', strokeWidth = 1.8, isFilled } = props;
  const value = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} strokeWidth={strokeWidth} fill={isFilled ? value : 'none'} />
    </View>
  );
}
