import { useNavigation } from '@react-navigation/native';

import { Badge, DateTile, ListRow } from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import { UnreadBadge } from '../../chat';
import type { Occurrence } from '../occurrences';
import { RideStatusBadge } from '../RideStatusBadge';
import { joinParts, useRideText } from '../useRideText';

const DRIVER_DESTINATION_KEYS = {
  scheduled: 'list.youDrive',
  live: 'list.youDrive',
  ended: 'list.youDrove',
  cancelled: 'toArea',
} as const;

export function OccurrenceRow({ rides, unreadCount }: { rides: Occurrence; unreadCount: number }) {
  const { t, formatMoney, formatNames, formatTimestampTime } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const [ride] = rides;
  const destinationKey = ride.role === 'driver' ? DRIVER_DESTINATION_KEYS[ride.state] : 'toArea';

  return (
    <ListRow
      leading={<DateTile date={getServiceDate(ride.meetAt)} />}
      title={joinParts(formatTimestampTime(ride.meetAt), formatNames(rides))}
      titleVariant="smallStrong"
      subtitle={joinParts(
        t(destinationKey, { area: ride.destArea }),
        ride.state === 'ended' && ride.role === 'rider' && formatMoney(ride.shareEach),
      )}
      value={
        ride.isReturnRideMissing && ride.state === 'scheduled' ? (
          <Badge tone="warning" label={t('returnRide.badge')} />
        ) : (
          <RideStatusBadge rides={rides} />
        )
      }
      trailing={<UnreadBadge count={unreadCount} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
    />
  );
}
