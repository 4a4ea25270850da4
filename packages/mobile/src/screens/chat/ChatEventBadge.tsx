// A change to the request or one of its rides, shown among the messages.

import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Milestone from 'lucide-react-native/icons/milestone';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { countDaysBetween, getServiceDate, getWeekday, useFormatters } from '../../i18n';
import type { ChatEvent } from '../../services/api';

const DAYS_PER_WEEK = 7;
const MAX_LISTED_DATE_COUNT = 2;

/** "Mon, Tue and Thu" within a week of the event, where a weekday is unambiguous. */
function useRideDatesText({ rideDates, occurredAt }: ChatEvent): string {
  const { t } = useTranslation('chat');
  const { formatDate, formatList, formatWeekday } = useFormatters();
  const isWithinWeek = rideDates.every(
    date => countDaysBetween(getServiceDate(occurredAt), date) < DAYS_PER_WEEK,
  );
  if (rideDates.length > 1 && isWithinWeek) {
    return formatList(rideDates.map(date => formatWeekday(getWeekday(date))));
  }
  return rideDates.length > MAX_LISTED_DATE_COUNT
    ? t('events.dayCount', { dayCount: rideDates.length })
    : formatList(rideDates.map(formatDate));
}

export function ChatEventBadge({ event, name }: { event: ChatEvent; name: string }) {
  const { t } = useTranslation('chat', { keyPrefix: 'events' });
  const { formatDate, formatDayList, formatMoney, formatTimestampTime } = useFormatters();
  const dates = useRideDatesText(event);
  const time = formatTimestampTime(event.occurredAt);
  const actor = event.actor ?? 'neighbor';
  // The event is listed under its own date, which can be days away from those of its rides.
  const [firstDate, secondDate] = event.rideDates;
  const exactDates =
    firstDate && !secondDate ? formatDate(firstDate) : formatDayList(event.rideDates);
  const appendRideDate = (text: string): string =>
    firstDate === getServiceDate(event.occurredAt)
      ? text
      : t('withRideDate', { text, date: exactDates });

  switch (event.kind) {
    case 'request_countered':
      return <Badge tone="primary" icon={Milestone} label={t(`countered.${actor}`, { name })} />;
    case 'request_accepted':
      return <Badge tone="success" icon={Check} label={t(`accepted.${actor}`, { name, dates })} />;
    case 'request_declined':
      return <Badge icon={X} label={t(`declined.${actor}`, { name })} />;
    case 'request_cancelled':
      return <Badge icon={X} label={t('requestCancelled')} />;
    case 'request_expired':
      return <Badge icon={Clock} label={t('requestExpired')} />;
    case 'ride_started': {
      const label = appendRideDate(t(`started.${actor}`, { name, time }));
      return <Badge tone="primary" icon={SteeringWheel} label={label} />;
    }
    case 'ride_ended':
      return <Badge icon={Flag} label={appendRideDate(t('ended', { time }))} />;
    case 'ride_confirmed':
      return <Badge icon={Flag} label={t('confirmed', { dates: exactDates })} />;
    case 'ride_cancelled': {
      const label = t(`cancelled.${event.actor ?? 'unknown'}`, { name, dates });
      return <Badge tone="warning" icon={CalendarX} label={label} />;
    }
    case 'ride_settled': {
      const amount = formatMoney(event.amount ?? '0');
      const label = t(`settled.${actor}`, { name, amount, dates: exactDates });
      return <Badge tone="success" icon={Fuel} label={label} />;
    }
    // The thread shows the note as a message.
    case 'request_note':
      return null;
  }
}
