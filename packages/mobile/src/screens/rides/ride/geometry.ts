import type { Coordinates } from '../../../platform';
import type { Ride } from '../../../services/api';

/** About 150 m. */
const BOUNDS_TOLERANCE_DEGREES = 0.0015;

export function getMeetingPoint(ride: Ride): Coordinates {
  return { lat: ride.meetLat, lng: ride.meetLng };
}

/** Returns whether `point` is inside or just outside the bounding box of `points`. */
export function isNearBounds(point: Coordinates, points: readonly Coordinates[]): boolean {
  return (['lat', 'lng'] as const).every(axis => {
    const values = points.map(other => other[axis]);
    return (
      point[axis] >= Math.min(...values) - BOUNDS_TOLERANCE_DEGREES &&
      point[axis] <= Math.max(...values) + BOUNDS_TOLERANCE_DEGREES
    );
  });
}
