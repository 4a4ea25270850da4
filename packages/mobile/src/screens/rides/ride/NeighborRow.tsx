import { View } from 'react-native';

import { Avatar, Row, Stack, Text } from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { Ride } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useLatestMessage } from '../../chat';
import { isRideActive } from '../occurrences';
import { useRideText } from '../useRideText';
import { ChatButton } from './ChatButton';

/** The other person of a ride: a driver with their car and plate, or a rider with their message. */
export function NeighborRow({ ride }: { ride: Ride }) {
  const { t, formatCar, getUserName } = useRideText();
  const styles = useStyles();
  const { neighbor, licensePlate, role } = ride;
  const car = role === 'rider' && neighbor ? formatCar(neighbor) : '';

  return (
    <Row gap="m" style={styles.row}>
      <Avatar user={neighbor} size={48} />
      <Row isWrapping flex={1} gap="xs" justify="space-between">
        <Stack style={styles.labels}>
          <Text variant="bodyStrong">{getUserName(neighbor)}</Text>
          {car !== '' && (
            <Text variant="caption" color="textMuted">
              {car}
            </Text>
          )}
          {role === 'driver' && isRideActive(ride) && <LatestMessage ride={ride} />}
        </Stack>
        {licensePlate !== null && (
          <View
            accessible
            role="img"
            aria-label={t('ride.plate', { plate: licensePlate })}
            style={styles.plate}
          >
            <Text variant="smallStrong" style={styles.plateText}>
              {licensePlate}
            </Text>
          </View>
        )}
      </Row>
      <ChatButton ride={ride} />
    </Row>
  );
}

/** One chat serves many dates, so only a message from the day of this ride is quoted. */
function LatestMessage({ ride }: { ride: Ride }) {
  const { t } = useRideText();
  const message = useLatestMessage(ride.requestId);
  const rideDate = getServiceDate(ride.startedAt ?? ride.meetAt);
  if (!message || getServiceDate(message.sentAt) < rideDate) return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={2}>
      {t('ride.quote', { text: message.body })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 14 },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  plate: {
    paddingHorizontal: spacing.s,
    paddingVertical: 5,
    borderRadius: radius.s,
    backgroundColor: colors.control,
  },
  plateText: { letterSpacing: 0.6 },
}));
