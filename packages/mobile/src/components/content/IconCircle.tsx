import { radius, tones, useTheme, type Tone } from '../../theme';
import { Stack } from '../layout/Stack';
import { Icon, type IconComponent } from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted circle, for the leading position of a row. */
export function IconCircle({ icon, tone = 'primary', size = 44 }: IconCircleProps) {
  const { foreground, background } = tones[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.full, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} strokeWidth={2} />
    </Stack>
  );
}
