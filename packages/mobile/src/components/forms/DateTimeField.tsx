import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { capitalizeText, useFormatters } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  label: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A card with a label and a date or time, which opens the system picker. */
export function DateTimeField({
  label,
  onChange,
  isInvalid,
  style,
  ...picker
}: DateTimeFieldProps) {
  const styles = useStyles();
  const { formatLongDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formattedValue =
    picker.mode === 'time'
      ? formatTime(picker.value)
      : capitalizeText(formatLongDate(picker.value));

  return (
    <View style={style}>
      <Card
        accessibilityLabel={`${label}: ${formattedValue}`}
        onPress={() => setIsOpen(true)}
        style={[styles.card, isInvalid && styles.invalid]}
      >
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="header">{formattedValue}</Text>
      </Card>
      {isOpen && (
        <DateTimePicker
          {...picker}
          title={label}
          onCancel={() => setIsOpen(false)}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: 0, paddingVertical: 10, paddingRight: spacing.xs },
  invalid: { borderColor: colors.danger },
}));
