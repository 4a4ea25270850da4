import { useMemo } from 'react';

import { ListGroup, type PagedQueryResult } from '../../../components';
import { addDays, getServiceDate, getWeekStart, useClockValue } from '../../../i18n';
import { api, getPagedItems, type Ride } from '../../../services/api';
import { findNextOccurrence, groupRidesByOccurrence, isRideActive } from '../occurrences';
import { ReturnRideNotice } from '../ReturnRideNotice';
import { useRideText } from '../useRideText';
import { BalanceRow } from './BalanceRow';
import { ConfirmationCard } from './ConfirmationCard';
import { NextRideCard } from './NextRideCard';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceRow } from './OccurrenceRow';
import { RepeatCard } from './RepeatCard';
import { useUnreadCounter } from './useUnreadCounter';

export function UpcomingRides({ query }: { query: PagedQueryResult<Ride> }) {
  const { t, formatDateRange } = useRideText();
  const balancesQuery = api.useListBalancesQuery();
  const suggestionsQuery = api.useListRepeatSuggestionsQuery();
  const pastQuery = api.useListRidePagesInfiniteQuery({ scope: 'past' });
  const rides = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  const activeRides = useMemo(() => rides.filter(isRideActive), [rides]);
  const occurrences = useMemo(() => groupRidesByOccurrence(activeRides), [activeRides]);
  const countUnreadMessages = useUnreadCounter(activeRides);

  const nextOccurrence = useClockValue(now => findNextOccurrence(occurrences, now));
  // One question at a time keeps the upcoming rides in view.
  const unconfirmedRide = rides.find(ride => ride.needsConfirmation);
  // A rider who has already ridden out, or may have, needs a ride back before anything else.
  const pastOneWayRides = [...getPagedItems(pastQuery.currentData), ...rides].filter(
    ride => ride.isReturnRideMissing && !isRideActive(ride),
  );
  const balances = balancesQuery.currentData?.items ?? [];
  const repeatCards = suggestionsQuery.currentData?.items.map(suggestion => {
    const { fromTripId, toTripId, rideDates } = suggestion.terms;
    const key = [fromTripId, toTripId, ...rideDates].join('/');
    return <RepeatCard key={key} suggestion={suggestion} />;
  });

  const refetch = (): Promise<unknown> =>
    Promise.all([query, pastQuery, balancesQuery, suggestionsQuery].map(item => item.refetch()));

  function getWeekTitle(date: string): string {
    const weekStart = getWeekStart(date);
    const currentWeekStart = getWeekStart(getServiceDate());
    if (weekStart <= currentWeekStart) return t('list.thisWeek');
    if (weekStart === addDays(currentWeekStart, 7)) return t('list.nextWeek');
    return formatDateRange(weekStart, addDays(weekStart, 6));
  }

  return (
    <OccurrenceList
      query={{ ...query, refetch }}
      occurrences={occurrences}
      getSectionTitle={getWeekTitle}
      renderRow={occurrence => (
        <OccurrenceRow rides={occurrence} unreadCount={countUnreadMessages(occurrence)} />
      )}
      empty={{
        illustration: 'car',
        title: t('list.emptyUpcomingTitle'),
        message: t('list.emptyUpcomingMessage'),
      }}
      header={
        <>
          <ReturnRideNotice rides={pastOneWayRides} />
          {nextOccurrence && <NextRideCard rides={nextOccurrence} />}
          {unconfirmedRide && <ConfirmationCard ride={unconfirmedRide} />}
          {balances.length > 0 && (
            <ListGroup>
              {balances.map(balance => (
                <BalanceRow key={balance.id} balance={balance} />
              ))}
            </ListGroup>
          )}
          {/* With nothing booked, these are the main action, so they precede the empty state. */}
          {!nextOccurrence && repeatCards}
        </>
      }
      footer={
        <>
          {pastOneWayRides.length === 0 && <ReturnRideNotice rides={activeRides} />}
          {nextOccurrence && repeatCards}
        </>
      }
    />
  );
}
