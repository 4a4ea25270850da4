import { View } from 'react-native';

import { Avatar, Row, Stack, Text } from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { Ride } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useChatPrefetch, useLatestMessage } from '../../chat';
import { isRideActive } from '../occurrences';
import { useRideText } from '../useRideText';
import { ChatButton } from './ChatButton';

/** The other person of a ride: a driver with their car and plate, or a rider with their message. */
export function NeighborRow({ ride }: { ride: Ride }) {
  const { t, formatCar, getUserName } = useRideText();
  const styles = useStyles();
  useChatPrefetch(ride);
  const { neighbor, licensePlate, role } = ride;
  const car = role === 'rider' && neighbor && formatCar(neighbor);
  const description = car || t('ride.ridesTogether', { count: neighbor?.ridesTogetherCount ?? 0 });

  return (
    <Row gap="m" style={styles.row}>
      <Avatar user={neighbor} size={48} />
      <Stack flex={1}>
        <Row isWrapping justify="space-between">
          <Text variant="bodyStrong">{getUserName(neighbor)}</Text>
          {licensePlate !== null && <LicensePlate plate={licensePlate} />}
        </Row>
        {neighbor && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {role === 'driver' && isRideActive(ride) ? (
              <LatestMessage ride={ride} fallback={description} />
            ) : (
              description
            )}
          </Text>
        )}
      </Stack>
      <ChatButton ride={ride} />
    </Row>
  );
}

function LicensePlate({ plate }: { plate: string }) {
  const { t } = useRideText();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('ride.plate', { plate })} style={styles.plate}>
      <Text variant="smallStrong" style={styles.plateText}>
        {plate}
      </Text>
    </View>
  );
}

/** One chat serves many dates, so only a message from the day of this ride is quoted. */
function LatestMessage({ ride, fallback }: { ride: Ride; fallback: string }): string {
  const { t } = useRideText();
  const message = useLatestMessage(ride.requestId);
  const rideDate = getServiceDate(ride.startedAt ?? ride.meetAt);
  if (!message || getServiceDate(message.sentAt) < rideDate) return fallback;
  return t('ride.quote', { text: message.body });
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 14 },
  plate: {
    paddingHorizontal: spacing.s,
    paddingVertical: 1,
    marginVertical: 2,
    borderRadius: radius.s,
    backgroundColor: colors.control,
  },
  plateText: { letterSpacing: 0.6 },
}));
