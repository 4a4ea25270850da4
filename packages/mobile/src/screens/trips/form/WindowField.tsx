import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeField, FieldError, Notice, Row, Section } from '../../../components';
import { addMinutes, countMinutesBetween } from '../../../i18n';
import { isReturnOnNextDay, type TripWindow } from './tripFormValues';

const HALF_DAY_MINUTES = 12 * 60;

interface WindowFieldProps {
  value: TripWindow;
  onChange: (value: TripWindow) => void;
  error: string | undefined;
  /** Makes this the window of the return trip. */
  outboundWindow?: TripWindow;
}

/** The earliest and latest departure time. The latest follows the earliest until it is edited. */
export function WindowField({ value, onChange, error, outboundWindow }: WindowFieldProps) {
  const { windowStart, windowEnd } = value;
  const { t } = useTranslation('trips');
  const [isEndEdited, setIsEndEdited] = useState(false);
  const durationMinutes = countMinutesBetween(windowStart, windowEnd);
  // An end shortly before the start is an input error, which the server reports.
  const crossesMidnight = windowEnd < windowStart && durationMinutes < HALF_DAY_MINUTES;
  const isNextDay = outboundWindow !== undefined && isReturnOnNextDay(outboundWindow, value);

  const changeStart = (time: string): void =>
    onChange({
      windowStart: time,
      windowEnd: isEndEdited ? windowEnd : addMinutes(time, durationMinutes),
    });
  const changeEnd = (time: string): void => {
    setIsEndEdited(true);
    onChange({ windowStart, windowEnd: time });
  };
  const sharedProps = {
    mode: 'time',
    minuteInterval: 5,
    isInvalid: error !== undefined,
    style: styles.field,
  } as const;

  return (
    <Section title={t(outboundWindow ? 'returnTrip.window' : 'form.window')}>
      <Row gap="m" align="stretch">
        <DateTimeField
          {...sharedProps}
          label={t('form.earliest')}
          value={windowStart}
          onChange={changeStart}
        />
        <DateTimeField
          {...sharedProps}
          label={t('form.latest')}
          value={windowEnd}
          onChange={changeEnd}
        />
      </Row>
      <FieldError message={error} />
      {crossesMidnight && <Notice tone="neutral" icon={Moon} message={t('form.crossesMidnight')} />}
      {isNextDay && <Notice tone="neutral" icon={Moon} message={t('returnTrip.nextDay')} />}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
