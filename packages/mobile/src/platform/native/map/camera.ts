// Computes the camera that frames points. Unlike fitToCoordinates, this is known before the map's
// first frame, limits the zoom, and cannot throw on Android when the padding leaves little room.
import type { Coordinates, MapPadding } from '../../map';

export interface Size {
  width: number;
  height: number;
}

export interface CameraPosition extends Coordinates {
  zoom: number;
}

const LOS_ANGELES_CAMERA: CameraPosition = { lat: 34.05, lng: -118.3, zoom: 10 };
const STREET_ZOOM = 16;
const WORLD_SIZE_AT_ZOOM_ZERO = 256;
// An intersection's street signs stand above its point and extend to both sides.
const MARKER_MARGIN = { top: 96, bottom: 40, horizontal: 72 };
const MAX_MARGIN_FRACTION = 0.6;
const MIN_VIEWPORT_SIZE = 48;

/** Web Mercator: the northward distance from the equator, as a fraction of the world's width. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

/** Google Maps centers the camera's target in the area inside `padding`. */
export function calculateCamera(
  points: readonly Coordinates[],
  size: Size,
  padding: Required<MapPadding>,
): CameraPosition {
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    return LOS_ANGELES_CAMERA;
  }
  if (points.length === 1) {
    return { lat: firstPoint.lat, lng: firstPoint.lng, zoom: STREET_ZOOM };
  }

  const xValues = points.map(point => point.lng / 360);
  const yValues = points.map(point => projectLatitude(point.lat));
  const [west, east] = [Math.min(...xValues), Math.max(...xValues)];
  const [south, north] = [Math.min(...yValues), Math.max(...yValues)];

  const width = Math.max(size.width - padding.left - padding.right, MIN_VIEWPORT_SIZE);
  const height = Math.max(size.height - padding.top - padding.bottom, MIN_VIEWPORT_SIZE);
  const marginWidth = 2 * MARKER_MARGIN.horizontal;
  const marginHeight = MARKER_MARGIN.top + MARKER_MARGIN.bottom;
  const marginScale = Math.min(
    1,
    (MAX_MARGIN_FRACTION * width) / marginWidth,
    (MAX_MARGIN_FRACTION * height) / marginHeight,
  );
  const worldSize = Math.min(
    (width - marginWidth * marginScale) / (east - west),
    (height - marginHeight * marginScale) / (north - south),
    WORLD_SIZE_AT_ZOOM_ZERO * 2 ** STREET_ZOOM,
  );
  const northwardOffset = ((MARKER_MARGIN.top - MARKER_MARGIN.bottom) * marginScale) / 2;

  return {
    lat: unprojectLatitude((south + north) / 2 + northwardOffset / worldSize),
    lng: ((west + east) / 2) * 360,
    zoom: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO),
  };
}
