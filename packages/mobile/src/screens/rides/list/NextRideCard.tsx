import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Avatar, GradientCard, Icon, Row, Stack, StreetSigns, Text } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme';
import type { Occurrence } from '../occurrences';
import { RideStatusBadge } from '../RideStatusBadge';
import { useRideText } from '../useRideText';

const MAX_AVATAR_COUNT = 3;

/** When, where and with whom: what the user needs on the way to the corner. */
export function NextRideCard({ rides }: { rides: Occurrence }) {
  const { t, formatCar, formatNames, formatRelativeDay, formatTimestampTime } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const [ride] = rides;
  const isDriver = ride.role === 'driver';
  const car = !isDriver && ride.neighbor && formatCar(ride.neighbor);

  return (
    <GradientCard onPress={() => navigation.navigate('Ride', { rideId: ride.id })}>
      <Row isWrapping gap="xs" align="flex-start" justify="space-between">
        <Stack gap="xs" style={styles.labels}>
          <Text variant="caption" color="onFillMuted">
            {ride.state === 'live'
              ? t('list.liveRide')
              : t('list.nextRide', { date: formatRelativeDay(ride.meetAt) })}
          </Text>
          <Text variant="display" color="onFill">
            {formatTimestampTime(ride.meetAt)}
          </Text>
        </Stack>
        <StreetSigns label={ride.meetLabel} />
      </Row>
      <Row gap="m">
        <Row>
          {rides.slice(0, MAX_AVATAR_COUNT).map(({ id, neighbor }, index) => (
            <View key={id} style={index > 0 && styles.overlappingAvatar}>
              <Avatar user={neighbor} size={36} />
            </View>
          ))}
        </Row>
        <Row isWrapping flex={1} gap="xs" justify="space-between">
          <Stack style={styles.labels}>
            <Text variant="smallStrong" color="onFill">
              {formatNames(rides)}
            </Text>
            <Text variant="caption" color="onFillMuted">
              {car || t(isDriver ? 'list.youDrive' : 'toArea', { area: ride.destArea })}
            </Text>
          </Stack>
          <RideStatusBadge rides={rides} />
        </Row>
        <Icon icon={ChevronRight} color="onFill" strokeWidth={2} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  labels: { flexShrink: 1 },
  overlappingAvatar: { marginLeft: -spacing.s },
});
