import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { api, selectTripsQuery } from '../../../services/api';
import { useAppDispatch, useAppSelector } from '../../../store';
import { upsertCachedTrip } from '../tripCache';
import { useCancellationWarning } from './useCancellationWarning';

/** After `tripId` is paused or resumed, offers the same for its return trip. */
export function useReturnPausePrompt(tripId: string) {
  const { t } = useTranslation(['trips', 'common']);
  const { dialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const formatWarning = useCancellationWarning();
  const [sendPause] = api.usePauseTripMutation();
  const [sendResume] = api.useResumeTripMutation();
  const returnTrip = useAppSelector(state =>
    selectTripsQuery(state).data?.items.find(trip => trip.outboundTripId === tripId),
  );

  async function offerReturnPause(cancelRides: boolean): Promise<void> {
    if (returnTrip?.status !== 'open' && returnTrip?.status !== 'full') return;
    const { upcomingRideCount, pendingRequestCount: requestCount } = returnTrip;
    const warning = formatWarning({ rideCount: cancelRides ? upcomingRideCount : 0, requestCount });
    const isConfirmed = await dialogs.confirm({
      title: t('pause.returnTrip.pauseTitle'),
      message: warning || t('pause.returnTrip.pauseMessage'),
      confirmLabel: t('pause.returnTrip.pause'),
      cancelLabel: t('common:actions.notNow'),
      isDestructive: warning !== '',
    });
    if (!isConfirmed) return;
    dispatch(upsertCachedTrip(await sendPause({ tripId: returnTrip.id, cancelRides }).unwrap()));
    showToast(t('pause.returnTrip.paused'));
  }

  async function offerReturnResume(): Promise<void> {
    if (returnTrip?.status !== 'paused') return;
    const isConfirmed = await dialogs.confirm({
      title: t('pause.returnTrip.resumeTitle'),
      message: t('pause.returnTrip.resumeMessage'),
      confirmLabel: t('pause.returnTrip.resume'),
      cancelLabel: t('common:actions.notNow'),
    });
    if (!isConfirmed) return;
    dispatch(upsertCachedTrip(await sendResume({ tripId: returnTrip.id }).unwrap()));
    showToast(t('pause.returnTrip.resumed'));
  }

  return { offerReturnPause, offerReturnResume };
}
