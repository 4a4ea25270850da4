import CalendarX from 'lucide-react-native/icons/calendar-x';

import { Notice } from '../../../components';
import { api } from '../../../services/api';
import { useOccurrenceActions } from '../../trips';
import { useRideText } from '../useRideText';

interface SkipDateNoticeProps {
  tripId: string;
  rideDate: string;
}

/** A cancellation frees the seat, so a driver who will not drive at all can close the date here. */
export function SkipDateNotice({ tripId, rideDate }: SkipDateNoticeProps) {
  const { t, formatDate } = useRideText();
  const { currentData } = api.useListTripOccurrencesQuery({ tripId });
  const { cancelOccurrence, restoreOccurrence } = useOccurrenceActions(tripId, {
    rideDate,
    riderNames: [],
  });
  const occurrence = currentData?.items.find(item => item.rideDate === rideDate);
  if (!occurrence || occurrence.seatsBooked > 0) return null;

  const { isCancelled } = occurrence;
  return (
    <Notice
      icon={CalendarX}
      tone={isCancelled ? 'neutral' : 'warning'}
      message={t(isCancelled ? 'skipDate.done' : 'skipDate.offer', { date: formatDate(rideDate) })}
      action={{
        label: t(isCancelled ? 'common:actions.undo' : 'skipDate.action'),
        requiresNetwork: true,
        onPress: isCancelled ? restoreOccurrence : cancelOccurrence,
      }}
    />
  );
}
