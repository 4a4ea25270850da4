// A request's meeting and drop-off points.

import type { Coordinates } from '../../platform';
import type { RideRequest } from '../../services/api';

export interface Stop extends Coordinates {
  label: string;
  area?: string;
  /** Set on a suggested intersection. */
  walkingMinutes?: number;
}

export function getMeetingPoint({ meetLabel, meetLat, meetLng }: RideRequest): Stop {
  return { label: meetLabel, lat: meetLat, lng: meetLng };
}

export function getDropOffPoint(request: RideRequest): Stop | null {
  const { dropOffLabel: label, dropOffLat: lat, dropOffLng: lng } = request;
  return label === null || lat === null || lng === null ? null : { label, lat, lng };
}
