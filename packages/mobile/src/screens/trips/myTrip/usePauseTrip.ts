import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { useActionMenu, useToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { api, type Trip } from '../../../services/api';
import { useAppDispatch } from '../../../store';
import { upsertCachedTrip } from '../tripCache';
import { useCancellationWarning } from './useCancellationWarning';
import { useReturnPausePrompt } from './useReturnPausePrompt';

/** Pauses and resumes `trip`. Pausing asks first when it affects a ride or a request. */
export function usePauseTrip(trip: Trip) {
  const { id: tripId, upcomingRideCount: rideCount, pendingRequestCount: requestCount } = trip;
  const { t } = useTranslation(['trips', 'common']);
  const { dialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const { showToast, showErrorToast } = useToast();
  const formatWarning = useCancellationWarning();
  const [sendPause, { isLoading: isPausing }] = api.usePauseTripMutation();
  const [sendResume] = api.useResumeTripMutation();
  const returnPrompt = useReturnPausePrompt(tripId);

  const pauseTrip = async (cancelRides: boolean): Promise<void> => {
    try {
      dispatch(upsertCachedTrip(await sendPause({ tripId, cancelRides }).unwrap()));
      showToast(t('pause.done'));
      await returnPrompt.offerReturnPause(cancelRides);
    } catch (error) {
      showErrorToast(error);
    }
  };

  const resumeTrip = async (): Promise<void> => {
    try {
      dispatch(upsertCachedTrip(await sendResume({ tripId }).unwrap()));
      showToast(t('pause.resumed'));
      await returnPrompt.offerReturnResume();
    } catch (error) {
      showErrorToast(error);
    }
  };

  const showRideOptions = (): void =>
    showMenu({
      title: t('pause.title'),
      actions: [
        {
          label: t('pause.keepRides'),
          subtitle:
            `${t('pause.keepRidesHint', { count: rideCount })} ${formatWarning({ requestCount })}`.trim(),
          icon: Pause,
          requiresNetwork: true,
          onPress: () => pauseTrip(false),
        },
        {
          label: t('pause.cancelRides'),
          subtitle: formatWarning({ rideCount, requestCount }),
          icon: CalendarX,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => pauseTrip(true),
        },
      ],
    });

  const confirmRequestCancellation = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('pause.title'),
      message: formatWarning({ requestCount }),
      confirmLabel: t('pause.confirm'),
      cancelLabel: t('common:actions.notNow'),
    });

  const requestPause = async (): Promise<void> => {
    if (rideCount > 0) showRideOptions();
    else if (requestCount === 0 || (await confirmRequestCancellation())) await pauseTrip(false);
  };

  return { requestPause, resumeTrip, isPausing };
}
