import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { getRidePhase, type Occurrence } from '../occurrences';
import { AmountRow } from '../settle/AmountRow';
import { useRideText } from '../useRideText';
import { useShareText } from '../useShareText';

/** The drop-off, and the share, which opens the cost split. */
export function RideFacts({ rides, hasDropOff }: { rides: Occurrence; hasDropOff: boolean }) {
  const { t, formatIntersection } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const { driverLabel, limit } = useShareText(rides);
  const [ride] = rides;
  const dropOff = ride.dropOffLabel ?? (getRidePhase(ride) === 'scheduled' ? ride.destArea : null);

  return (
    <View style={styles.rows}>
      {hasDropOff && dropOff !== null && (
        <ListRow title={t('ride.dropOff')} value={formatIntersection(dropOff)} />
      )}
      <AmountRow
        title={ride.role === 'driver' ? driverLabel : t('ride.ownShare')}
        subtitle={limit}
        amount={ride.shareEach}
        onPress={() => navigation.navigate('Settle', { rideId: ride.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.s } });
