import { useMemo } from 'react';

import type { PagedQueryResult } from '../../../components';
import { api, getPagedItems, selectUpcomingRidesQuery, type Ride } from '../../../services/api';
import { useAppSelector } from '../../../store';
import { groupRidesByOccurrence, isRideActive } from '../occurrences';
import { SummaryCard } from '../SummaryCard';
import { joinParts, useRideText } from '../useRideText';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceRow } from './OccurrenceRow';
import { useUnreadCounter } from './useUnreadCounter';

export function PastRides({ query }: { query: PagedQueryResult<Ride> }) {
  const { t, formatDistance, formatMoney, formatMonth } = useRideText();
  const { currentData: summary, refetch: refetchSummary } = api.useGetRideSummaryQuery();
  const upcomingData = useAppSelector(state => selectUpcomingRidesQuery(state).data);
  const rides = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  const occurrences = useMemo(() => groupRidesByOccurrence(rides), [rides]);
  // A chat that has an upcoming ride shows its unread count there.
  const activeRides = getPagedItems(upcomingData).filter(isRideActive);
  const countUnreadMessages = useUnreadCounter([...activeRides, ...rides]);

  return (
    <OccurrenceList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchSummary()]) }}
      occurrences={occurrences}
      getSectionTitle={formatMonth}
      renderRow={occurrence => (
        <OccurrenceRow rides={occurrence} unreadCount={countUnreadMessages(occurrence)} />
      )}
      empty={{
        illustration: 'streetSigns',
        title: t('list.emptyPastTitle'),
        message: t('list.emptyPastMessage'),
      }}
      header={
        summary &&
        summary.rideCount > 0 && (
          <SummaryCard
            label={t('savings.title')}
            amount={formatMoney(summary.moneySaved)}
            message={joinParts(
              t('savings.miles', { distance: formatDistance(summary.milesShared) }),
              t('savings.rideCount', { count: summary.rideCount }),
            )}
          />
        )
      }
    />
  );
}
