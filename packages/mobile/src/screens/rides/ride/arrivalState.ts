// What a rider is told about the driver during a live ride.

import type { Ride } from '../../../services/api';
import type { StoredDriverLocation } from '../../../store';
import { getMeetingPoint, isNearBounds } from './geometry';

const MS_PER_MINUTE = 60_000;
const MAX_LOCATION_AGE_MS = 60_000;
// The first point follows the start by a few seconds, in which its absence means nothing.
const FIRST_POINT_TIMEOUT_MS = 5_000;

export type ArrivalState =
  | { kind: 'onTheWay' | 'notShared' | 'arrived' | 'departed' }
  | { kind: 'eta' | 'lastSeen'; minutes: number };

/** `location` is undefined until the server has answered, and null when it has no point. */
export function getArrivalState(
  ride: Ride,
  location: StoredDriverLocation | null | undefined,
  now: number,
): ArrivalState {
  if (location === undefined) return { kind: 'onTheWay' };
  if (location === null) {
    const elapsedMs = now - Date.parse(ride.startedAt ?? ride.meetAt);
    return { kind: elapsedMs < FIRST_POINT_TIMEOUT_MS ? 'onTheWay' : 'notShared' };
  }
  const ageMs = now - location.deviceTimestamp;
  if (ageMs >= MAX_LOCATION_AGE_MS) {
    return { kind: 'lastSeen', minutes: Math.floor(ageMs / MS_PER_MINUTE) };
  }
  if (location.etaMinutes !== null) return { kind: 'eta', minutes: location.etaMinutes };
  if (isNearBounds(location, [getMeetingPoint(ride)])) return { kind: 'arrived' };
  // Before `meetAt`, the driver may only have passed the meeting point to pick up another rider.
  return { kind: now < Date.parse(ride.meetAt) ? 'onTheWay' : 'departed' };
}
