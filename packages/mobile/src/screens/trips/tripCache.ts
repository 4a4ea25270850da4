// Cache updates, so that a change to a trip shows before its queries are refetched.

import { api, type Trip, type TripOccurrence } from '../../services/api';

export function upsertCachedTrip(trip: Trip) {
  return api.util.updateQueryData('listTrips', undefined, ({ items }) => {
    const index = items.findIndex(({ id }) => id === trip.id);
    if (index === -1) items.push(trip);
    else items[index] = trip;
  });
}

export function removeCachedTrip(tripId: string) {
  return api.util.updateQueryData('listTrips', undefined, page => {
    page.items = page.items.filter(({ id }) => id !== tripId);
  });
}

export function updateCachedOccurrence(
  tripId: string,
  rideDate: string,
  changes: Partial<TripOccurrence>,
) {
  return api.util.updateQueryData('listTripOccurrences', { tripId }, page => {
    page.items = page.items.map(item =>
      item.rideDate === rideDate ? { ...item, ...changes } : item,
    );
  });
}
