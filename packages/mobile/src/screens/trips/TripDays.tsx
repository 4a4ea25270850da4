import Calendar from 'lucide-react-native/icons/calendar';

import { Badge, WeekdayStrip } from '../../components';
import { capitalizeText, useFormatters } from '../../i18n';
import type { TripSchedule } from '../../services/api';

/** A trip's weekdays, or its single date. */
export function TripDays({ schedule: { date, days } }: { schedule: TripSchedule }) {
  const { formatDate } = useFormatters();
  if (!date) return <WeekdayStrip days={days ?? []} />;
  return <Badge tone="primary" icon={Calendar} label={capitalizeText(formatDate(date))} />;
}
