import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import { useActionMenu } from '../../components';
import type { Occurrence } from './occurrences';
import { useRideText } from './useRideText';

type RideAction = (rides: Occurrence) => Promise<void>;

/** Returns a function that applies an action to `rides`. With several, a menu offers one or all. */
export function useRiderMenu(): (
  title: string,
  rides: Occurrence,
  applyAction: RideAction,
) => Promise<void> {
  const { t, formatNames, getNameInSentence } = useRideText();
  const showMenu = useActionMenu();

  return async (title, rides, applyAction) => {
    if (rides.length === 1) return applyAction(rides);
    showMenu({
      title,
      actions: [
        {
          label: t('riderMenu.everyone'),
          subtitle: formatNames(rides),
          icon: UsersRound,
          requiresNetwork: true,
          onPress: () => applyAction(rides),
        },
        ...rides.map(ride => ({
          label: t('riderMenu.onlyOne', { name: getNameInSentence(ride.neighbor) }),
          icon: UserRound,
          requiresNetwork: true,
          onPress: () => applyAction([ride]),
        })),
      ],
    });
  };
}
