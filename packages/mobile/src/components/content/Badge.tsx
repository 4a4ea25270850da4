import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, useTheme, type Tone } from '../../theme';
import { InlineIcon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  hasDot?: boolean;
}

/** A short status such as "Accepted" or "2 seats free". */
export function Badge({ label, tone = 'neutral', icon, hasDot }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <InlineIcon icon={icon} size={14} color={foreground} strokeWidth={2.2} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count; renders nothing for 0. The enclosing control's label must state the count. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: colors.dangerFill }]}>
      <Text variant="label" color="onFill" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radius.s,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
