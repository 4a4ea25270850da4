import { capitalizeText } from '../../i18n';
import type { Occurrence } from './occurrences';
import { useRideText } from './useRideText';

interface ShareText {
  /** Whose share it is, for the driver. */
  driverLabel: string;
  /** The most that the share can become, for a rider until the ride starts. */
  limit?: string;
}

export function useShareText(rides: Occurrence): ShareText {
  const { t, formatMoney, formatNamesInSentence } = useRideText();
  const [{ role, state, shareEach, costSplit }] = rides;
  const limit =
    shareEach === costSplit.maxShare
      ? t('ride.shareLimit')
      : t('ride.maxShare', { amount: formatMoney(costSplit.maxShare) });
  return {
    driverLabel:
      rides.length > 1
        ? t('ride.eachShare')
        : capitalizeText(t('ride.riderShare', { name: formatNamesInSentence(rides) })),
    limit: role === 'rider' && state === 'scheduled' ? limit : undefined,
  };
}
