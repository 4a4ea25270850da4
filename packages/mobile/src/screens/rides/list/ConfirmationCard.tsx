import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { Ride } from '../../../services/api';
import { spacing } from '../../../theme';
import { ConfirmationButtons } from '../ConfirmationButtons';
import { joinParts, useRideText } from '../useRideText';

export function ConfirmationCard({ ride }: { ride: Ride }) {
  const { t, formatRelativeDay, formatTimestampTime, getUserName } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar user={ride.neighbor} />}
        title={t('confirmation.title')}
        titleVariant="bodyStrong"
        subtitle={joinParts(
          getUserName(ride.neighbor),
          formatRelativeDay(ride.meetAt),
          formatTimestampTime(ride.meetAt),
        )}
        onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
      />
      <ConfirmationButtons isCompact ride={ride} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.xs } });
