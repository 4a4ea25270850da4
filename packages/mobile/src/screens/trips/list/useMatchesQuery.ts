import { useMemo } from 'react';

import { api, getPagedItems } from '../../../services/api';

/**
 * Queries the matches of `tripId`, or of every open trip. Until one trip's matches have loaded,
 * and offline, they come from the cached matches of all trips.
 */
export function useMatchesQuery(tripId: string | undefined) {
  const query = api.useListMatchPagesInfiniteQuery({ tripId });
  const unfilteredData = api.endpoints.listMatchPages.useInfiniteQueryState({}).currentData;

  const fallbackData = useMemo(() => {
    const items = getPagedItems(unfilteredData).filter(match => match.myTripId === tripId);
    if (items.length === 0) return undefined;
    return { pages: [{ items, nextCursor: null, totalCount: items.length }], pageParams: [null] };
  }, [unfilteredData, tripId]);

  return { ...query, currentData: query.currentData ?? fallbackData };
}
