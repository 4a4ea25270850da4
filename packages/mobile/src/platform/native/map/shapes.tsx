// Lines and circles on the map.
import type { ReactElement } from 'react';
import { Circle as GoogleCircle, Polyline as GooglePolyline } from 'react-native-maps';

import type { CircleProps, PolylineProps } from '../../map';
import { convertToLatLng } from './convertToLatLng';

export function Polyline({ points, color, width, zIndex }: PolylineProps): ReactElement | null {
  if (points.length < 2) {
    return null;
  }
  return (
    <GooglePolyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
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
