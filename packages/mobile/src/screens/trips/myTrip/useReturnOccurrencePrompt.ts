import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { addDays, useFormatters } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { api, selectTripsQuery, type TripOccurrence } from '../../../services/api';
import { useAppSelector } from '../../../store';
import { isReturnOnNextDay } from '../form/tripFormValues';

/** After a date of `tripId` is cancelled or restored, offers the same for its return trip. */
export function useReturnOccurrencePrompt(tripId: string, rideDate: string) {
  const { t } = useTranslation('trips', { keyPrefix: 'occurrences' });
  const { formatList } = useFormatters();
  const { dialogs } = usePlatform();
  const { showToast } = useToast();
  const [fetchOccurrences] = api.useLazyListTripOccurrencesQuery();
  const [sendCancel] = api.useCancelTripOccurrenceMutation();
  const [sendRestore] = api.useRestoreTripOccurrenceMutation();
  const trips = useAppSelector(state => selectTripsQuery(state).data?.items);
  const trip = trips?.find(({ id }) => id === tripId);
  const returnTrip = trips?.find(other => other.outboundTripId === tripId);

  async function findReturnOccurrence(): Promise<TripOccurrence | undefined> {
    if (!trip || returnTrip?.role !== 'driver') return undefined;
    const returnDate = addDays(rideDate, isReturnOnNextDay(trip, returnTrip) ? 1 : 0);
    const { items } = await fetchOccurrences({ tripId: returnTrip.id }).unwrap();
    return items.find(item => item.rideDate === returnDate);
  }

  async function offerReturnCancellation(): Promise<void> {
    const occurrence = await findReturnOccurrence();
    if (!returnTrip || !occurrence || occurrence.isCancelled) return;
    const count = occurrence.riderNames.length;
    const names = formatList(occurrence.riderNames);
    const isConfirmed = await dialogs.confirm({
      title: t('returnTrip.skipTitle'),
      message: count > 0 ? t('confirmMessage', { count, names }) : t('returnTrip.skipMessage'),
      confirmLabel: t('returnTrip.skip'),
      cancelLabel: t('keep'),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    await sendCancel({ tripId: returnTrip.id, rideDate: occurrence.rideDate }).unwrap();
    showToast(t('returnTrip.skipped'));
  }

  async function offerReturnRestoration(): Promise<void> {
    const occurrence = await findReturnOccurrence();
    if (!returnTrip || !occurrence?.isCancelled) return;
    const isConfirmed = await dialogs.confirm({
      title: t('returnTrip.restoreTitle'),
      message: t('returnTrip.restoreMessage'),
      confirmLabel: t('returnTrip.restore'),
      cancelLabel: t('returnTrip.keepSkipped'),
    });
    if (!isConfirmed) return;
    await sendRestore({ tripId: returnTrip.id, rideDate: occurrence.rideDate }).unwrap();
    showToast(t('restored'));
  }

  return { offerReturnCancellation, offerReturnRestoration };
}
