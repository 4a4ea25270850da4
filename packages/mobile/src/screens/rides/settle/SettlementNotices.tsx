import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Notice, useToast } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { capitalizeText } from '../../../i18n';
import { api } from '../../../services/api';
import type { Occurrence } from '../occurrences';
import { useRideText } from '../useRideText';

/** Says who marked each of `rides` settled and when, with Undo for that user. */
export function SettlementNotices({ rides }: { rides: Occurrence }) {
  const { t, formatAtTime, formatDay, getNameInSentence } = useRideText();
  const { showErrorToast } = useToast();
  const userId = useCurrentUser()?.id;
  const [unsettleRide] = api.useUnsettleRideMutation();
  const ownMessageKey = rides.length > 1 ? 'settle.byYouForRider' : 'settle.byYou';

  return rides.map(({ id: rideId, neighbor, settledAt, settledBy }) => {
    if (settledAt === null) return null;
    const isOwnSettlement = settledBy === userId;
    const undoAction = {
      label: t('common:actions.undo'),
      requiresNetwork: true,
      onPress: () => unsettleRide({ rideId }).unwrap().catch(showErrorToast),
    };
    return (
      <Notice
        key={rideId}
        isAlert
        tone="success"
        icon={CircleCheck}
        message={capitalizeText(
          t(isOwnSettlement ? ownMessageKey : 'settle.byNeighbor', {
            name: getNameInSentence(neighbor),
            date: formatDay(settledAt),
            atTime: formatAtTime(settledAt),
          }),
        )}
        action={isOwnSettlement ? undoAction : undefined}
      />
    );
  });
}
