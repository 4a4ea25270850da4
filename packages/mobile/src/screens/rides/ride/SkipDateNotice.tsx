import CalendarX from 'lucide-react-native/icons/calendar-x';

import { Notice, useToast } from '../../../components';
import { api } from '../../../services/api';
import { useRideText } from '../useRideText';

interface SkipDateNoticeProps {
  tripId: string;
  rideDate: string;
}

/** A cancellation frees the seat, so a driver who will not drive at all can close the date here. */
export function SkipDateNotice({ tripId, rideDate }: SkipDateNoticeProps) {
  const { t, formatDate } = useRideText();
  const { showErrorToast } = useToast();
  const { currentData } = api.useListTripOccurrencesQuery({ tripId });
  const [cancelOccurrence] = api.useCancelTripOccurrenceMutation();
  const [restoreOccurrence] = api.useRestoreTripOccurrenceMutation();
  const occurrence = currentData?.items.find(item => item.rideDate === rideDate);
  if (!occurrence || occurrence.seatsBooked > 0) return null;

  const { isCancelled } = occurrence;
  const updateOccurrence = isCancelled ? restoreOccurrence : cancelOccurrence;
  return (
    <Notice
      icon={CalendarX}
      tone={isCancelled ? 'neutral' : 'warning'}
      message={t(isCancelled ? 'skipDate.done' : 'skipDate.offer', { date: formatDate(rideDate) })}
      action={{
        label: t(isCancelled ? 'common:actions.undo' : 'skipDate.action'),
        requiresNetwork: true,
        onPress: () => updateOccurrence({ tripId, rideDate }).unwrap().catch(showErrorToast),
      }}
    />
  );
}
