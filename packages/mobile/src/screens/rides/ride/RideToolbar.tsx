import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';

import { IconButton, useActionMenu } from '../../../components';
import { isRideActive, type Occurrence } from '../occurrences';
import { joinParts, useRideText } from '../useRideText';
import { useDirections } from './useDirections';
import { useRideMenu } from './useRideMenu';
import { useSharePlan } from './useSharePlan';

/** The buttons that float over the map. With several riders, each row has the menu instead. */
export function RideToolbar({ rides, hasMenu }: { rides: Occurrence; hasMenu: boolean }) {
  const { t, formatIntersection, formatTimestampTime, getUserName } = useRideText();
  const [ride] = rides;
  const showActionMenu = useActionMenu();
  const showRideMenu = useRideMenu(ride);
  const openDirections = useDirections();
  const sharePlan = useSharePlan(rides);

  async function chooseDirections(): Promise<void> {
    if (rides.every(({ meetLabel }) => meetLabel === ride.meetLabel)) return openDirections(ride);
    showActionMenu({
      title: t('ride.directions'),
      actions: rides.map(item => ({
        label: formatIntersection(item.meetLabel),
        subtitle: joinParts(getUserName(item.neighbor), formatTimestampTime(item.meetAt)),
        icon: Navigation,
        onPress: () => openDirections(item),
      })),
    });
  }

  return (
    <>
      {isRideActive(ride) && ride.role === 'driver' && (
        <IconButton
          variant="floating"
          icon={Navigation}
          label={t('ride.directions')}
          onPress={chooseDirections}
        />
      )}
      {isRideActive(ride) && (
        <IconButton variant="floating" icon={Share} label={t('plan.share')} onPress={sharePlan} />
      )}
      {hasMenu && showRideMenu && (
        <IconButton
          variant="floating"
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={showRideMenu}
        />
      )}
    </>
  );
}
