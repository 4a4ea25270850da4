import { useMemo } from 'react';

import { api, getPagedItems, isNotFoundError, type Match } from '../../../services/api';
import { useAppStore, type RootState } from '../../../store';

function listCachedMatches(state: RootState): Match[] {
  const { listMatches, listMatchPages } = api.endpoints;
  return [
    ...api.util
      .selectCachedArgsForQuery(state, 'listMatchPages')
      .flatMap(args => getPagedItems(listMatchPages.select(args)(state).data)),
    ...api.util
      .selectCachedArgsForQuery(state, 'listMatches')
      .flatMap(args => listMatches.select(args)(state).data?.items ?? []),
  ];
}

/** Queries a match. Until `detail` arrives, `match` is the item of a cached list. */
export function useMatch(myTripId: string, tripId: string) {
  const store = useAppStore();
  const query = api.useGetMatchQuery({ myTripId, tripId });
  const listedMatch = useMemo(
    () =>
      listCachedMatches(store.getState()).find(
        match => match.myTripId === myTripId && match.trip.id === tripId,
      ),
    [store, myTripId, tripId],
  );
  const match = isNotFoundError(query.error) ? undefined : (query.currentData ?? listedMatch);
  return { query: { ...query, currentData: match }, match, detail: query.currentData };
}
