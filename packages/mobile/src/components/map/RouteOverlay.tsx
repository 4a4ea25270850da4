// Map overlays for a trip: its route line and the areas around its endpoints.

import polyline from '@mapbox/polyline';
import { useMemo } from 'react';

import { usePlatform, type Coordinates } from '../../platform';
import { useTheme } from '../../theme';
import { PointMarker } from './markers';

const AREA_RADIUS_METERS = 1609;

/** Decodes the server's encoded polyline; the result can be a map's `framedPoints`. */
export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}

interface AreaCircleProps {
  center: Coordinates;
  radiusMeters?: number;
}

export function AreaCircle({ center, radiusMeters = AREA_RADIUS_METERS }: AreaCircleProps) {
  const { Circle } = usePlatform().map;
  const { colors } = useTheme();
  return (
    <Circle
      center={center}
      radiusMeters={radiusMeters}
      fillColor={colors.mapAreaFill}
      strokeColor={colors.mapAreaStroke}
    />
  );
}

/** A blue line with an outline that separates it from the streets. */
export function RouteLine({ points }: { points: readonly Coordinates[] }) {
  const { Polyline } = usePlatform().map;
  const { colors } = useTheme();
  return (
    <>
      <Polyline points={points} color={colors.background} width={8} zIndex={1} />
      <Polyline points={points} color={colors.primary} width={4.5} zIndex={2} />
    </>
  );
}

interface RouteOverlayProps {
  encodedPolyline: string;
  areaRadiusMeters?: number;
}

export function RouteOverlay({ encodedPolyline, areaRadiusMeters }: RouteOverlayProps) {
  const points = useMemo(() => decodePolyline(encodedPolyline), [encodedPolyline]);
  const origin = points[0];
  const destination = points.at(-1);
  if (!origin || !destination) return null;
  return (
    <>
      <AreaCircle center={origin} radiusMeters={areaRadiusMeters} />
      <AreaCircle center={destination} radiusMeters={areaRadiusMeters} />
      <RouteLine points={points} />
      <PointMarker kind="origin" coordinates={origin} />
      <PointMarker kind="destination" coordinates={destination} />
    </>
  );
}
