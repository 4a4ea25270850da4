import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '../../../navigation/types';
import type { Ride } from '../../../services/api';
import { ConfirmationButtons } from '../ConfirmationButtons';
import { joinParts, useRideText } from '../useRideText';
import { PromptCard } from './PromptCard';

export function ConfirmationCard({ ride }: { ride: Ride }) {
  const { t, formatRelativeDay, formatTimestampTime, getUserName } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  return (
    <PromptCard
      neighbor={ride.neighbor}
      title={t('confirmation.title')}
      subtitle={joinParts(
        getUserName(ride.neighbor),
        formatRelativeDay(ride.meetAt),
        formatTimestampTime(ride.meetAt),
      )}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
    >
      <ConfirmationButtons isCompact ride={ride} />
    </PromptCard>
  );
}
