import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Avatar,
  Badge,
  GradientCard,
  Icon,
  Row,
  Stack,
  StreetSigns,
  Text,
} from '../../../components';
import { useIsNarrowWindow } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme';
import type { Occurrence } from '../occurrences';
import { useRideText } from '../useRideText';

const MAX_AVATAR_COUNT = 3;
// The street signs move below a time that would be narrower than this, times the font scale.
const MIN_TIME_WIDTH = 128;

/** The time, meeting point and neighbors of the live or next ride. */
export function NextRideCard({ rides }: { rides: Occurrence }) {
  const { t, formatCar, formatNames, formatRelativeDay, formatTimestampTime } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const isNarrow = useIsNarrowWindow();
  const { fontScale } = useWindowDimensions();
  const [ride] = rides;
  const isDriver = ride.role === 'driver';
  const car = !isDriver && ride.neighbor && formatCar(ride.neighbor);

  return (
    <GradientCard onPress={() => navigation.navigate('Ride', { rideId: ride.id })}>
      <Row isWrapping gap="xs" align="flex-start" justify="space-between">
        <Stack
          gap="xs"
          align="flex-start"
          style={[styles.time, { flexBasis: MIN_TIME_WIDTH * fontScale }]}
        >
          {ride.state === 'live' ? (
            <Badge hasDot tone="success" label={t('list.liveRide')} />
          ) : (
            <Text variant="caption" color="onFillMuted">
              {t('list.nextRide', { date: formatRelativeDay(ride.meetAt) })}
            </Text>
          )}
          <Text variant={isNarrow ? 'title' : 'display'} color="onFill">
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
        <Stack flex={1}>
          <Text variant="smallStrong" color="onFill">
            {formatNames(rides)}
          </Text>
          <Text variant="caption" color="onFillMuted">
            {car || t(isDriver ? 'list.youDrive' : 'toArea', { area: ride.destArea })}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="onFill" strokeWidth={2} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexShrink: 1 },
  overlappingAvatar: { marginLeft: -spacing.s },
});
