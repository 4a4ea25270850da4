import Navigation from 'lucide-react-native/icons/navigation';

import { useActionMenu } from '../../../components';
import type { Ride } from '../../../services/api';
import { useNeighborActions } from '../../safety';
import { isRideActive } from '../occurrences';
import { useRideText } from '../useRideText';
import { useDirections } from './useDirections';

/** Returns the function that opens the ride's menu, or null when the menu would be empty. */
export function useRideMenu(ride: Ride): (() => void) | null {
  const { t, formatIntersection } = useRideText();
  const showMenu = useActionMenu();
  const openDirections = useDirections();
  const neighborActions = useNeighborActions(ride.neighbor, ride.requestId);
  const directionsAction = {
    label: t('ride.directions'),
    subtitle: formatIntersection(ride.meetLabel),
    icon: Navigation,
    onPress: () => openDirections(ride),
  };
  const actions = isRideActive(ride) ? [directionsAction, ...neighborActions] : neighborActions;
  return actions.length > 0 ? () => showMenu({ actions }) : null;
}
