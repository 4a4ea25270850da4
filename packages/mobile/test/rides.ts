// Rides in the states that several test files need, and the passing of their time.

import { act } from '@testing-library/react-native';

import type { RideDetail } from '../src/services/api';
import { buildPublicUser, buildRideDetail } from './factories';

/** Six minutes after the tests' current time. */
export const IMMINENT_RIDE = {
  rideDate: '2027-01-11',
  meetAt: '2027-01-11T15:10:00Z',
  earlyStartBefore: '2027-01-11T14:10:00Z',
} as const;

export const LIVE_RIDE = {
  ...IMMINENT_RIDE,
  state: 'live',
  startedAt: '2027-01-11T15:00:00Z',
} as const;

/** Sets the time to `timestamp`, then runs one minute of timers. */
export async function advanceClockTo(timestamp: string) {
  jest.setSystemTime(Date.parse(timestamp));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

/** A ride on which the current user drives `riderName`. */
export function buildDrivenRide(riderName: string, overrides: Partial<RideDetail> = {}) {
  const neighbor = buildPublicUser({ id: `user-${riderName}`, firstName: riderName });
  return buildRideDetail({
    role: 'driver',
    driverId: 'user-jordan',
    riderId: neighbor.id,
    driverTripId: 'trip-jordan',
    neighbor,
    licensePlate: null,
    ...overrides,
  });
}
