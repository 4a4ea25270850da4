// Converts between wall-clock strings and the Dates of the native picker. Both directions use the
// device's time zone, as the picker's display does, so the zone cancels out.
import moment from 'moment';

import type { DateTimePickerProps } from '../../pickers';

type PickerMode = DateTimePickerProps['mode'];

// Times are placed on a date without a daylight saving transition, where every time exists.
const TIME_REFERENCE_DATE = '2025-01-15';

export function parseWallClock(mode: PickerMode, value: string): Date {
  return moment(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

export function formatWallClock(mode: PickerMode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function parseDateBounds({ minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? moment(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}
