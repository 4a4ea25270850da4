// Lines and circles on the map.
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle as GoogleCircle, Polyline as GooglePolyline } from 'react-native-maps';

import type { CircleProps, Coordinates, PolylineProps } from '../../map';
import { convertToLatLng } from './convertToLatLng';

// Between the lengths of a degree of latitude and of longitude in Los Angeles.
const APPROXIMATE_METERS_PER_DEGREE = 100_000;
const IOS_DOT_LENGTH_FRACTION = 1 / 80;

function calculateRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Returns the lengths of a dot and a gap: physical pixels on Android, ground meters on iOS. */
function calculateDotPattern(points: readonly Coordinates[], width: number): number[] {
  const diagonalMeters =
    Math.hypot(
      calculateRange(points.map(point => point.lat)),
      calculateRange(points.map(point => point.lng)),
    ) * APPROXIMATE_METERS_PER_DEGREE;
  const dotLength =
    Platform.OS === 'android'
      ? PixelRatio.getPixelSizeForLayoutSize(width)
      : Math.max(diagonalMeters * IOS_DOT_LENGTH_FRACTION, 1);
  return [dotLength, 2 * dotLength];
}

export function Polyline({
  points,
  color,
  width,
  pattern,
  zIndex,
}: PolylineProps): ReactElement | null {
  if (points.length < 2) {
    return null;
  }
  return (
    <GooglePolyline
      // Neither platform removes a dash pattern from an existing line.
      key={pattern}
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={pattern === 'dotted' ? calculateDotPattern(points, width) : undefined}
      zIndex={zIndex}
    />
  );
}

export function Circle({
  center,
  radiusMeters,
  fillColor,
  strokeColor,
}: CircleProps): ReactElement {
  return (
    <GoogleCircle
      center={convertToLatLng(center)}
      radius={radiusMeters}
      fillColor={fillColor}
      strokeColor={strokeColor}
    />
  );
}
