import { api } from '../../services/api';

/** Reads a trip from the list of all the user's trips, which is cached for offline use. */
export function useMyTrip(tripId: string | undefined) {
  const query = api.useListTripsQuery();
  const trips = query.currentData?.items ?? [];
  return { query, trips, trip: trips.find(({ id }) => id === tripId) };
}
