import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '../../../components';
import type { Trip } from '../../../services/api';
import { useCancellationWarning } from './useCancellationWarning';

/** Returns a function that asks whether pausing `trip` keeps or cancels its upcoming rides. */
export function usePauseRideMenu() {
  const { t } = useTranslation(['trips', 'common']);
  const showMenu = useActionMenu();
  const formatWarning = useCancellationWarning();

  return (trip: Trip, title: string, onSelect: (cancelRides: boolean) => Promise<void>): void => {
    const { upcomingRideCount: rideCount, pendingRequestCount: requestCount } = trip;
    const keepHint = t('pause.keepRidesHint', { count: rideCount });
    showMenu({
      title,
      // "Cancel" could mean the rides, or the outbound trip's pause that precedes this menu.
      cancelLabel: t('common:actions.notNow'),
      actions: [
        {
          label: t('pause.keepRides'),
          subtitle: `${keepHint} ${formatWarning({ requestCount })}`.trim(),
          icon: Pause,
          requiresNetwork: true,
          onPress: () => onSelect(false),
        },
        {
          label: t('pause.cancelRides'),
          subtitle: formatWarning({ rideCount, requestCount }),
          icon: CalendarX,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onSelect(true),
        },
      ],
    });
  };
}
