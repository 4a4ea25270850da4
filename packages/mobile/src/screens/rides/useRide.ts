import { useMemo } from 'react';

import type { QueryResult } from '../../components';
import { usePollingOptions } from '../../hooks';
import { api, getPagedItems, type RideDetail } from '../../services/api';
import { useAppStore, type RootState } from '../../store';
import { getOccurrenceKey } from './occurrences';

interface ListedRide {
  currentData: RideDetail;
  fulfilledTimeStamp: number;
}

function findListedRide(state: RootState, rideId: string): ListedRide | undefined {
  for (const scope of ['upcoming', 'past'] as const) {
    const { data, fulfilledTimeStamp = 0 } = api.endpoints.listRidePages.select({ scope })(state);
    const rides = getPagedItems(data);
    const ride = rides.find(({ id }) => id === rideId);
    if (!ride) continue;
    const otherRides = rides.filter(
      other =>
        other !== ride &&
        other.state !== 'cancelled' &&
        getOccurrenceKey(other) === getOccurrenceKey(ride),
    );
    return { currentData: { ...ride, otherRides }, fulfilledTimeStamp };
  }
  return undefined;
}

/** Queries one ride. Until the response arrives, it returns the item of a newer cached list. */
export function useRide(rideId: string): QueryResult<RideDetail> {
  const store = useAppStore();
  const query = api.useGetRideQuery({ rideId }, usePollingOptions());
  const listedRide = useMemo(() => findListedRide(store.getState(), rideId), [store, rideId]);
  const isListNewer = listedRide && listedRide.fulfilledTimeStamp > (query.fulfilledTimeStamp ?? 0);
  return isListNewer ? { ...query, ...listedRide } : query;
}
