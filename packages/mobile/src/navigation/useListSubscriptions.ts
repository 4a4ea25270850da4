import { api } from '../services/api';

/** Keeps the main lists cached and fresh, so that a tab that was never opened works offline. */
export function useListSubscriptions(): void {
  const { listTrips, listMatchPages, listRequestPages, listRidePages } = api.endpoints;
  listTrips.useQuerySubscription();
  listMatchPages.useInfiniteQuerySubscription({});
  listRequestPages.useInfiniteQuerySubscription({ direction: 'incoming' });
  listRequestPages.useInfiniteQuerySubscription({ direction: 'outgoing' });
  listRidePages.useInfiniteQuerySubscription({ scope: 'upcoming' });
}
