import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useFormatters } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { api, type TripOccurrence } from '../../../services/api';
import { useAppDispatch } from '../../../store';
import { updateCachedOccurrence } from '../tripCache';
import { useReturnOccurrencePrompt } from './useReturnOccurrencePrompt';

/** Cancels and restores one date of a driver's trip. Cancelling a booked date asks first. */
export function useOccurrenceActions(
  tripId: string,
  { rideDate, riderNames }: Pick<TripOccurrence, 'rideDate' | 'riderNames'>,
) {
  const { t } = useTranslation('trips', { keyPrefix: 'occurrences' });
  const { formatList, formatLongDate } = useFormatters();
  const { dialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const { showToast, showErrorToast } = useToast();
  const [sendCancel] = api.useCancelTripOccurrenceMutation();
  const [sendRestore] = api.useRestoreTripOccurrenceMutation();
  const returnPrompt = useReturnOccurrencePrompt(tripId, rideDate);
  const isBooked = riderNames.length > 0;
  const names = formatList(riderNames);

  const confirmRideCancellation = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('confirmTitle', { date: formatLongDate(rideDate) }),
      message: t('confirmMessage', { count: riderNames.length, names }),
      confirmLabel: t('skip'),
      cancelLabel: t('keep'),
      isDestructive: true,
    });

  const cancelOccurrence = async (): Promise<void> => {
    if (isBooked && !(await confirmRideCancellation())) return;
    try {
      await sendCancel({ tripId, rideDate }).unwrap();
      dispatch(updateCachedOccurrence(tripId, rideDate, { isCancelled: true, riderNames: [] }));
      showToast(isBooked ? t('doneWithNotice', { names }) : t('done'));
      await returnPrompt.offerReturnCancellation();
    } catch (error) {
      showErrorToast(error);
    }
  };

  const restoreOccurrence = async (): Promise<void> => {
    try {
      await sendRestore({ tripId, rideDate }).unwrap();
      dispatch(updateCachedOccurrence(tripId, rideDate, { isCancelled: false }));
      showToast(t('restored'));
      await returnPrompt.offerReturnRestoration();
    } catch (error) {
      showErrorToast(error);
    }
  };

  return { cancelOccurrence, restoreOccurrence };
}
