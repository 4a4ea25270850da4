// A driver sees all rides of one trip and date together. A rider's occurrence is their own ride.

import type { Ride, RideDetail } from '../../services/api';

export type Occurrence = readonly [Ride, ...Ride[]];

/** `unconfirmed` is a scheduled ride that was never started and now asks whether it took place. */
export type RidePhase = Ride['state'] | 'unconfirmed';

const PHASE_PRIORITY: RidePhase[] = ['live', 'scheduled', 'unconfirmed', 'ended', 'cancelled'];
const OVERDUE_DELAY_MS = 60 * 60_000;

export function getRidePhase(ride: Ride): RidePhase {
  return ride.needsConfirmation ? 'unconfirmed' : ride.state;
}

export function isRideActive(ride: Ride): boolean {
  return ['live', 'scheduled'].includes(getRidePhase(ride));
}

/** Returns whether `ride` has not started long after `meetAt`. Its driver can still start it. */
export function isRideOverdue(ride: Ride, now: number): boolean {
  return ride.state === 'scheduled' && now >= Date.parse(ride.meetAt) + OVERDUE_DELAY_MS;
}

/** Returns the live one of the active `occurrences`, or else the first that is not overdue. */
export function findNextOccurrence(
  occurrences: readonly Occurrence[],
  now: number,
): Occurrence | undefined {
  return (
    occurrences.find(([ride]) => ride.state === 'live') ??
    occurrences.find(rides => rides.some(ride => !isRideOverdue(ride, now)))
  );
}

function sortRides(rides: Occurrence, getSortKey: (ride: Ride) => number): Occurrence {
  const copy: [Ride, ...Ride[]] = [...rides];
  return copy.sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function getOccurrence(ride: RideDetail): Occurrence {
  return sortRides([ride, ...ride.otherRides], ({ meetAt }) => Date.parse(meetAt));
}

/** Returns the rides in the occurrence's most active phase, which determine what a screen shows. */
export function getCurrentRides(occurrence: Occurrence): Occurrence {
  const [first, ...rest] = sortRides(occurrence, ride =>
    PHASE_PRIORITY.indexOf(getRidePhase(ride)),
  );
  return [first, ...rest.filter(ride => getRidePhase(ride) === getRidePhase(first))];
}

/** Returns the rides that can be marked settled, or null when there is none. */
export function getUnsettledRides(rides: readonly Ride[]): Occurrence | null {
  const [first, ...rest] = rides.filter(ride => ride.state === 'ended' && !ride.settled);
  return first ? [first, ...rest] : null;
}

export function getOccurrenceKey(ride: Ride): string {
  const isShared = ride.role === 'driver' && ride.driverTripId !== null;
  return isShared ? `${ride.driverTripId}/${ride.rideDate}` : ride.id;
}

/** Keeps the order of `rides`. A cancelled ride is a group of its own. */
export function groupRidesByOccurrence(rides: readonly Ride[]): Occurrence[] {
  const groups = new Map<string, Occurrence>();
  for (const ride of rides) {
    const key = ride.state === 'cancelled' ? ride.id : getOccurrenceKey(ride);
    const group = groups.get(key);
    groups.set(key, group ? [...group, ride] : [ride]);
  }
  return [...groups.values()];
}
