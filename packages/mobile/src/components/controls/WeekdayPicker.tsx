import { View } from 'react-native';

import { useFormatters, WEEKDAYS } from '../../i18n';
import { createThemedStyles, radius, sizes } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  /** The accessibility label of the group. */
  label: string;
  /** Weekday indexes; 0 is Sunday. */
  value: readonly number[];
  onChange: (value: number[]) => void;
}

/** Seven round checkboxes, one per weekday. */
export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const toggleWeekday = (weekday: number): void =>
    onChange(
      WEEKDAYS.filter(day => (day === weekday ? !value.includes(day) : value.includes(day))),
    );

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      {WEEKDAYS.map(weekday => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'onFill' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven 44 pt targets exceed the content width of a 320 pt screen, so they overflow evenly.
  picker: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -4 },
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '86%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCircle: { backgroundColor: colors.primaryFill },
}));
