import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { api, selectTripsQuery, type Trip } from '../../../services/api';
import { useAppDispatch, useAppSelector } from '../../../store';
import { upsertCachedTrip } from '../tripCache';
import { useCancellationWarning } from './useCancellationWarning';
import { usePauseRideMenu } from './usePauseRideMenu';

const RETURN_MENU_DELAY_MS = 500;

/**
 * Pauses and resumes `trip`, then offers the same for its return trip. Pausing asks first when it
 * affects a ride or a request.
 */
export function usePauseTrip(trip: Trip) {
  const { t } = useTranslation(['trips', 'common']);
  const { dialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const showRideMenu = usePauseRideMenu();
  const { showToast, showErrorToast } = useToast();
  const formatWarning = useCancellationWarning();
  const [sendPause, { isLoading: isPausing }] = api.usePauseTripMutation();
  const [sendResume] = api.useResumeTripMutation();
  const returnTrip = useAppSelector(state =>
    selectTripsQuery(state).data?.items.find(other => other.outboundTripId === trip.id),
  );

  /** Resolves to whether `response` succeeded. */
  async function applyResponse(response: Promise<Trip>, message?: string): Promise<boolean> {
    try {
      dispatch(upsertCachedTrip(await response));
      if (message) showToast(message);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function confirmAction(title: string, message: string, confirmLabel: string): Promise<boolean> {
    const cancelLabel = t('common:actions.notNow');
    return dialogs.confirm({ title, message, confirmLabel, cancelLabel });
  }

  async function offerReturnPause(target: Trip): Promise<void> {
    const title = t('pause.returnTrip.pauseTitle');
    const pauseReturnTrip = async (cancelRides: boolean): Promise<void> => {
      const response = sendPause({ tripId: target.id, cancelRides }).unwrap();
      await applyResponse(response, t('pause.returnTrip.paused'));
    };
    if (target.upcomingRideCount > 0) {
      // This menu takes the position of the outbound trip's, so a double tap would answer both.
      await new Promise<void>(resolve => setTimeout(resolve, RETURN_MENU_DELAY_MS));
      return showRideMenu(target, title, pauseReturnTrip);
    }
    const warning = formatWarning({ requestCount: target.pendingRequestCount });
    const message = warning || t('pause.returnTrip.pauseMessage');
    if (await confirmAction(title, message, t('pause.returnTrip.pause'))) {
      await pauseReturnTrip(false);
    }
  }

  async function offerReturnResume(): Promise<void> {
    if (returnTrip?.status !== 'paused') return;
    const isConfirmed = await confirmAction(
      t('pause.returnTrip.resumeTitle'),
      t('pause.returnTrip.resumeMessage'),
      t('pause.returnTrip.resume'),
    );
    if (!isConfirmed) return;
    const response = sendResume({ tripId: returnTrip.id }).unwrap();
    await applyResponse(response, t('pause.returnTrip.resumed'));
  }

  async function pauseTrip(cancelRides: boolean): Promise<void> {
    const response = sendPause({ tripId: trip.id, cancelRides }).unwrap();
    if (returnTrip?.status === 'open' || returnTrip?.status === 'full') {
      // A toast would cover the menu that follows.
      if (await applyResponse(response)) await offerReturnPause(returnTrip);
    } else {
      await applyResponse(response, t('pause.done'));
    }
  }

  async function resumeTrip(): Promise<void> {
    const response = sendResume({ tripId: trip.id }).unwrap();
    if (await applyResponse(response, t('pause.resumed'))) await offerReturnResume();
  }

  async function requestPause(): Promise<void> {
    const title = t('pause.title');
    if (trip.upcomingRideCount > 0) return showRideMenu(trip, title, pauseTrip);
    const warning = formatWarning({ requestCount: trip.pendingRequestCount });
    if (!warning || (await confirmAction(title, warning, t('pause.confirm')))) {
      await pauseTrip(false);
    }
  }

  return { requestPause, resumeTrip, isPausing };
}
