// Determines when a search result needs a pin, and which label a pin gets.

import type { Coordinates } from '../../platform';
import type { GeocodeResult, Intersection } from '../../services/api';
import type { PlaceMode } from '../../store';

/** About 400 m. Within it, moving the pin corrects a result's position and keeps its label. */
const MAX_CORRECTION_DEGREES = 0.004;

export interface PinLabel {
  label: string;
  /** `nearby`: the pin is a short walk from the intersection in `label`. */
  kind: 'exact' | 'nearby' | 'area';
}

interface PinContext {
  mode: PlaceMode;
  point: Coordinates;
  area: string;
  nearestIntersection: Intersection | null;
  result?: GeocodeResult;
}

/** In intersection mode, an address only centers the map: another user must never receive it. */
export function requiresPin(result: GeocodeResult, mode: PlaceMode): boolean {
  return result.needsPin || (mode === 'intersection' && result.precision === 'address');
}

function isCorrection(result: GeocodeResult, point: Coordinates, mode: PlaceMode): boolean {
  if (requiresPin(result, mode) || result.precision === 'intersection') return false;
  return Math.hypot(result.lat - point.lat, result.lng - point.lng) <= MAX_CORRECTION_DEGREES;
}

function isAtIntersection({ isApproximate, walkingMinutes }: Intersection): boolean {
  return walkingMinutes <= (isApproximate ? 2 : 1);
}

export function getPinLabel({
  mode,
  point,
  area,
  nearestIntersection,
  result,
}: PinContext): PinLabel {
  const resultLabel = result && isCorrection(result, point, mode) ? result.label : undefined;
  const intersectionLabel =
    nearestIntersection && isAtIntersection(nearestIntersection)
      ? nearestIntersection.label
      : undefined;
  const exactLabel =
    mode === 'address' ? (resultLabel ?? intersectionLabel) : (intersectionLabel ?? resultLabel);
  if (exactLabel !== undefined) return { label: exactLabel, kind: 'exact' };
  // A meeting point with the name of an intersection blocks away would misdirect the other user.
  if (nearestIntersection && mode === 'address') {
    return { label: nearestIntersection.label, kind: 'nearby' };
  }
  return { label: area, kind: 'area' };
}
