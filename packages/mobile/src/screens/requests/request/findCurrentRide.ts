import type { BookedRide, RideRequest } from '../../../services/api';

/** Returns a request's first live or scheduled ride, or else its last ride. */
export function findCurrentRide({ rides }: RideRequest): BookedRide | undefined {
  return rides.find(({ state }) => state === 'live' || state === 'scheduled') ?? rides.at(-1);
}
