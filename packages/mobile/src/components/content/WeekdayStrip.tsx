import { View } from 'react-native';

import { useFormatters, WEEKDAYS } from '../../i18n';
import { createThemedStyles, radius } from '../../theme';
import { Text } from './Text';

/** A read-only row of weekday initials with `days` (0 is Sunday) highlighted. */
export function WeekdayStrip({ days }: { days: readonly number[] }) {
  const styles = useStyles();
  const { formatWeekday, formatWeekdays } = useFormatters();
  return (
    <View accessible role="img" aria-label={formatWeekdays(days)} style={styles.strip}>
      {WEEKDAYS.map(weekday => {
        const isSelected = days.includes(weekday);
        return (
          <View key={weekday} style={[styles.day, isSelected && styles.selectedDay]}>
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 3 },
  day: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedDay: { backgroundColor: colors.primaryTint },
}));
