import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';

interface CancellationCounts {
  rideCount?: number;
  requestCount?: number;
}

/** Returns a function that names what an action cancels, or returns '' if it cancels nothing. */
export function useCancellationWarning(): (counts: CancellationCounts) => string {
  const { t } = useTranslation('trips');
  const { formatList } = useFormatters();

  return ({ rideCount = 0, requestCount = 0 }) => {
    const commitments: string[] = [];
    if (rideCount > 0) commitments.push(t('myTrip.upcomingRides', { count: rideCount }));
    if (requestCount > 0) commitments.push(t('myTrip.pendingRequests', { count: requestCount }));
    if (commitments.length === 0) return '';
    return t('cancellations', { commitments: formatList(commitments) });
  };
}
