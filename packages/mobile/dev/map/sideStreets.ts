// Schematic, unnamed side streets. The gazetteer has only main streets, which leave a street-level
// view almost empty, so each block is filled with lines perpendicular to the streets around it.
import type { MultiLineString } from 'geojson';
import { MercatorCoordinate, Point, type LngLatLike } from 'maplibre-gl';

import { streets } from './gazetteer';

/** Lengths are in meters. */
const SPACING = 135;
const MAX_LENGTH = 900;
const MAX_SEARCH_RADIUS = 4_000;
const METER = MercatorCoordinate.fromLngLat([-118.3, 34.1]).meterInMercatorCoordinateUnits();
/** Side streets cross only where the sine of their angle exceeds this; otherwise one ends. */
const MIN_CROSSING_SINE = 0.985;
/** Side streets count as parallel where the sine of their angle is below this. */
const MAX_PARALLEL_SINE = 0.5;

interface Segment {
  start: Point;
  direction: Point;
  length: number;
}

function projectPoint(lngLat: LngLatLike): Point {
  const { x, y } = MercatorCoordinate.fromLngLat(lngLat);
  return new Point(x, y).div(METER);
}

function unprojectPoint({ x, y }: Point): number[] {
  return new MercatorCoordinate(x * METER, y * METER).toLngLat().toArray();
}

function getPointAlong({ start, direction }: Segment, distance: number): Point {
  return start.add(direction.mult(distance));
}

function calculateCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** The distance along `ray` at which it crosses `segment`, or Infinity. */
function findCrossingDistance(ray: Segment, segment: Segment): number {
  const offset = segment.start.sub(ray.start);
  const sine = calculateCrossProduct(ray.direction, segment.direction);
  const alongRay = calculateCrossProduct(offset, segment.direction) / sine;
  const alongSegment = calculateCrossProduct(offset, ray.direction) / sine;
  return alongRay > 1 && alongSegment >= 0 && alongSegment <= segment.length ? alongRay : Infinity;
}

function calculateDistance(point: Point, segment: Segment): number {
  const offset = point.sub(segment.start);
  const along = offset.x * segment.direction.x + offset.y * segment.direction.y;
  return point.dist(getPointAlong(segment, Math.min(Math.max(along, 0), segment.length)));
}

const mainSegments = streets
  .flatMap(({ points }) =>
    points.map(projectPoint).flatMap((start, index, vertices): Segment[] => {
      const vector = vertices[index + 1]?.sub(start);
      return vector?.mag() ? [{ start, direction: vector.unit(), length: vector.mag() }] : [];
    }),
  )
  .sort((first, second) => second.length - first.length);

/** The length of the side street along `ray`, or 0 where a parallel street already runs. */
function measureSideStreet(ray: Segment, mainStreets: Segment[], sideStreets: Segment[]): number {
  const getSine = ({ direction }: Segment) =>
    Math.abs(calculateCrossProduct(ray.direction, direction));
  const barriers = [
    ...mainStreets,
    ...sideStreets.filter(side => getSine(side) < MIN_CROSSING_SINE),
  ];
  const length = Math.min(
    ray.length,
    ...barriers.map(barrier => findCrossingDistance(ray, barrier)),
  );
  const midpoint = getPointAlong(ray, length / 2);
  const hasParallel = [...mainStreets, ...sideStreets].some(
    other =>
      getSine(other) < MAX_PARALLEL_SINE && calculateDistance(midpoint, other) < SPACING * 0.6,
  );
  return hasParallel ? 0 : length;
}

/** Returns the side streets within `radius` meters of `center`. */
export function generateSideStreets(center: LngLatLike, radius: number): MultiLineString {
  const origin = projectPoint(center);
  const searchRadius = Math.min(radius + MAX_LENGTH, MAX_SEARCH_RADIUS);
  const mainStreets = mainSegments.filter(main => calculateDistance(origin, main) < searchRadius);
  const sideStreets: Segment[] = [];
  for (const main of mainStreets) {
    const count = Math.round(main.length / SPACING);
    const starts = Array.from({ length: count }, (_, index) =>
      getPointAlong(main, ((index + 0.5) * main.length) / count),
    );
    for (const start of starts.filter(point => point.dist(origin) < searchRadius)) {
      for (const direction of [main.direction.perp(), main.direction.perp().mult(-1)]) {
        const length = measureSideStreet(
          { start, direction, length: MAX_LENGTH },
          mainStreets,
          sideStreets,
        );
        if (length > 0) {
          sideStreets.push({ start, direction, length });
        }
      }
    }
  }
  return {
    type: 'MultiLineString',
    coordinates: sideStreets.map(side =>
      [side.start, getPointAlong(side, side.length)].map(unprojectPoint),
    ),
  };
}
