import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, IconButton, ListRow, Row } from '../../../components';
import { useIsLargeText, useIsNarrowWindow } from '../../../hooks';
import type { Ride } from '../../../services/api';
import { spacing } from '../../../theme';
import { useChatPrefetch } from '../../chat';
import { joinParts, useRideText } from '../useRideText';
import { ChatButton } from './ChatButton';
import { useRideMenu } from './useRideMenu';

/** One of a driver's several riders. `hasStatus` marks a ride that is over while others go on. */
export function RiderRow({ ride, hasStatus }: { ride: Ride; hasStatus: boolean }) {
  const { t, formatIntersection, formatTimestampTime, getUserName } = useRideText();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const showMenu = useRideMenu(ride);
  useChatPrefetch(ride);
  const name = getUserName(ride.neighbor);
  const time = formatTimestampTime(ride.meetAt);
  const stops = [
    formatIntersection(ride.meetLabel),
    ride.dropOffLabel &&
      t('ride.dropOffAt', { intersection: formatIntersection(ride.dropOffLabel) }),
  ];
  const status = t(ride.state === 'cancelled' ? 'status.cancelled' : 'status.ended');

  return (
    <ListRow
      leading={<Avatar user={ride.neighbor} />}
      title={isNarrow || isLargeText ? `${name}\n${time}` : joinParts(name, time)}
      titleVariant="bodyStrong"
      subtitle={stops.filter(Boolean).join('\n')}
      value={hasStatus && ride.state !== 'scheduled' && <Badge label={status} />}
      trailing={
        <Row style={styles.buttons}>
          <ChatButton ride={ride} />
          {showMenu && (
            <IconButton
              icon={EllipsisVertical}
              label={t('ride.riderOptions', { name })}
              onPress={showMenu}
            />
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { marginRight: -spacing.l } });
