// Creates trips, requests and rides through the API.
import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import type {
  Ride,
  RideRequest,
  RideRequestCreate,
  Trip,
  TripCreate,
} from '../../packages/mobile/src/services/api/generated';
import type { ApiClient } from './ApiClient';

interface User {
  api: ApiClient;
}

/** Returns the Los Angeles date `dayOffset` days from today, as YYYY-MM-DD. */
export function getLocalDate(dayOffset: number): string {
  return moment.tz('America/Los_Angeles').add(dayOffset, 'days').format('YYYY-MM-DD');
}

/** Returns the Los Angeles date of `weekday` (0 is Sunday) in the next calendar week. */
export function getNextWeekDate(weekday: number): string {
  return getLocalDate(7 + weekday - moment(getLocalDate(0)).day());
}

/** Posts a daily 07:00–07:30 trip from Highland Park to Santa Monica. */
export function postTrip(
  user: User,
  role: Trip['role'],
  overrides: Partial<TripCreate> = {},
): Promise<Trip> {
  return user.api.post('/trips', {
    id: randomUUID(),
    role,
    originLabel: '5420 York Blvd',
    originLat: 34.119,
    originLng: -118.197,
    destLabel: '2425 Olympic Blvd',
    destLat: 34.029,
    destLng: -118.471,
    windowStart: '07:00',
    windowEnd: '07:30',
    days: overrides.date ? null : [0, 1, 2, 3, 4, 5, 6],
    seatsTotal: role === 'driver' ? 3 : null,
    ...overrides,
  });
}

/** Sends a request for tomorrow at 07:10, at York Blvd & Avenue 50. */
export function sendRequest(
  sender: User,
  fromTrip: Trip,
  toTrip: Trip,
  overrides: Partial<RideRequestCreate> = {},
): Promise<RideRequest> {
  return sender.api.post('/requests', {
    id: randomUUID(),
    fromTripId: fromTrip.id,
    toTripId: toTrip.id,
    meetLabel: 'York Blvd & Avenue 50',
    meetLat: 34.1213,
    meetLng: -118.2065,
    meetTime: '07:10',
    rideDates: [getLocalDate(1)],
    ...overrides,
  });
}

interface Booking {
  driverTrip: Trip;
  riderTrip: Trip;
  rideRequest: RideRequest;
  /** The first ride, as the rider sees it. */
  ride: Ride;
}

/** Posts a trip for each user, then has `rider` ask and `driver` accept. */
export async function bookRide(
  driver: User,
  rider: User,
  overrides: { trip?: Partial<TripCreate>; request?: Partial<RideRequestCreate> } = {},
): Promise<Booking> {
  const driverTrip = await postTrip(driver, 'driver', overrides.trip);
  const riderTrip = await postTrip(rider, 'rider', overrides.trip);
  const { id } = await sendRequest(rider, riderTrip, driverTrip, overrides.request);
  const rideRequest = await driver.api.post<RideRequest>(`/requests/${id}/accept`, {});
  const ride = await rider.api.get<Ride>(`/rides/${rideRequest.rides[0]?.id}`);
  return { driverTrip, riderTrip, rideRequest, ride };
}
