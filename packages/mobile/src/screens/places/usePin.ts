import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { RootStackParamList } from '../../navigation/types';
import type { Coordinates } from '../../platform';
import { api, type Intersection } from '../../services/api';
import type { Place } from '../../store';
import { getPinLabel, requiresPin, type PinLabel } from './pinLabels';
import { useHomePlace } from './useHomePlace';
import { getPlaceMode } from './usePlaceSubmission';

export type PinState =
  | { status: 'unplaced' | 'loading' | 'outside' }
  | { status: 'error'; retry: () => unknown }
  | {
      status: 'ready';
      place: Place;
      labelKind: PinLabel['kind'];
      nearestIntersection: Intersection | null;
    };

interface Pin {
  initialPoint: Coordinates | undefined;
  state: PinState;
  movePin: (point: Coordinates) => void;
}

/** Tracks the map's center and reverse geocodes it. */
export function usePin(params: RootStackParamList['PinPicker']): Pin {
  const { result, center } = params;
  const mode = getPlaceMode(params);
  const home = useHomePlace();
  const [movedPoint, movePin] = useState<Coordinates>();
  const initialPoint = result ?? center ?? home;
  const isAtResult = result !== undefined && !requiresPin(result, mode) && !movedPoint;
  // In intersection mode the initial point can be the user's home, so it is not selectable.
  const point = movedPoint ?? (mode === 'address' ? initialPoint : undefined);
  const query = api.useReverseGeocodeQuery(
    point && !isAtResult ? { lat: point.lat, lng: point.lng } : skipToken,
  );

  const getState = (): PinState => {
    if (isAtResult) {
      return { status: 'ready', place: result, labelKind: 'exact', nearestIntersection: null };
    }
    if (!point) return { status: 'unplaced' };
    if (!query.currentData) {
      return query.isError ? { status: 'error', retry: query.refetch } : { status: 'loading' };
    }
    const { area, nearestIntersection } = query.currentData;
    if (area === null) return { status: 'outside' };
    const { label, kind } = getPinLabel({ mode, point, area, nearestIntersection, result });
    const place = { label, area, lat: point.lat, lng: point.lng };
    return { status: 'ready', place, labelKind: kind, nearestIntersection };
  };

  return { initialPoint, state: getState(), movePin };
}
