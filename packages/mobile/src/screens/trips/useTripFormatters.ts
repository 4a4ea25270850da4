import { useTranslation } from 'react-i18next';

import { capitalizeText, useFormatters } from '../../i18n';
import type { Trip, TripSchedule } from '../../services/api';

/** Formatters for the user's own trips. */
export function useTripFormatters() {
  const { t } = useTranslation('trips');
  const { formatDate, formatTimeWindow, formatWeekdays } = useFormatters();

  /** "Highland Park → Santa Monica" */
  const formatRoute = (trip: Trip): string =>
    t('route', { origin: trip.originArea, destination: trip.destArea });

  /** "Highland Park to Santa Monica", for screen readers. */
  const formatSpokenRoute = (trip: Trip): string =>
    t('spokenRoute', { origin: trip.originArea, destination: trip.destArea });

  /** "Weekdays", "Mon, Jan 11" */
  const formatDays = ({ date, days }: TripSchedule): string =>
    date ? capitalizeText(formatDate(date)) : formatWeekdays(days ?? []);

  /** "Weekdays · 7:00–7:30 AM" */
  const formatSchedule = (schedule: TripSchedule): string =>
    `${formatDays(schedule)} · ${formatTimeWindow(schedule.windowStart, schedule.windowEnd)}`;

  /** "Driving · 3 seats", "Riding" */
  const formatRole = ({ role, seatsTotal }: Trip): string =>
    seatsTotal
      ? `${t(`roles.${role}`)} · ${t('myTrip.seats', { count: seatsTotal })}`
      : t(`roles.${role}`);

  return { formatRoute, formatSpokenRoute, formatDays, formatSchedule, formatRole };
}
