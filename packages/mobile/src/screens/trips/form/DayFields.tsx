import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateTimeField,
  FieldError,
  Section,
  SegmentedControl,
  WeekdayPicker,
} from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { TripFormValues } from './tripFormValues';

/** The days of the week, or a single date. */
export function DayFields({ control }: { control: Control<TripFormValues> }) {
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const recurrence = useController({
    control,
    name: 'recurrence',
    rules: { deps: ['days', 'date'] },
  });
  const date = useController({ control, name: 'date' });
  const days = useController({
    control,
    name: 'days',
    rules: {
      validate: (value, values) =>
        values.recurrence === 'once' || value.length > 0 || t('errors.days'),
    },
  });
  const isWeekly = recurrence.field.value === 'weekly';

  return (
    <Section title={t('days')}>
      <SegmentedControl
        label={t('recurrence')}
        options={[
          { value: 'weekly', label: t('recurrences.weekly') },
          { value: 'once', label: t('recurrences.once') },
        ]}
        value={recurrence.field.value}
        onChange={recurrence.field.onChange}
      />
      {isWeekly ? (
        <WeekdayPicker label={t('days')} value={days.field.value} onChange={days.field.onChange} />
      ) : (
        <DateTimeField
          mode="date"
          label={t('date')}
          minimumDate={getServiceDate()}
          value={date.field.value}
          onChange={date.field.onChange}
          isInvalid={date.fieldState.invalid}
        />
      )}
      <FieldError message={(isWeekly ? days : date).fieldState.error?.message} />
    </Section>
  );
}
