import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../../components';
import { api } from '../../../services/api';
import type { Occurrence } from '../occurrences';
import { useRetryableRequest } from '../useRetryableRequest';
import { useRiderMenu } from '../useRiderMenu';

/** Marks one or all of `rides` settled. */
export function SettleButton({ rides, isDisabled }: { rides: Occurrence; isDisabled?: boolean }) {
  const { t } = useTranslation('rides');
  const applyToRiders = useRiderMenu();
  const { sendRequest, retryRequest, errorMessage, isPending } = useRetryableRequest();
  const [settleRide] = api.useSettleRideMutation();

  const settleRides = (selectedRides: Occurrence): Promise<void> =>
    sendRequest(async () => {
      // In sequence, because each response describes the whole occurrence and replaces its cache.
      for (const { id } of selectedRides) await settleRide({ rideId: id }).unwrap();
    });

  return (
    <>
      <ErrorNotice message={errorMessage} onRetry={retryRequest} />
      <Button
        requiresNetwork
        icon={Check}
        label={t('settle.action')}
        isDisabled={isDisabled}
        isLoading={isPending}
        onPress={() => applyToRiders(t('settle.menuTitle'), rides, settleRides)}
      />
    </>
  );
}
