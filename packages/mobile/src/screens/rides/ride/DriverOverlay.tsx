import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CarMarker, decodePolyline, RouteLine } from '../../../components';
import { usePollingOptions } from '../../../hooks';
import { LOCATION_UPDATE_INTERVAL_MS } from '../../../platform';
import { api, type DriverLocation, type Ride } from '../../../services/api';
import { selectDriverLocation, useAppSelector } from '../../../store';
import { useRideText } from '../useRideText';

const MAX_ANIMATED_GAP_MS = 3 * LOCATION_UPDATE_INTERVAL_MS;

/** The driver's car during a live ride. Fetches the point, and polls while the socket is down. */
export function DriverOverlay({ ride }: { ride: Ride }) {
  const { t, getUserName } = useRideText();
  const location = useAppSelector(state => selectDriverLocation(state, ride.id));
  api.endpoints.getDriverLocation.useQuerySubscription(
    { rideId: ride.id },
    usePollingOptions(LOCATION_UPDATE_INTERVAL_MS),
  );
  if (!location) return null;

  const name = getUserName(ride.neighbor);
  const label = ride.role === 'driver' ? t('map.ownCar') : t('map.neighborCar', { name });
  return <MovingCar location={location} label={label} />;
}

function MovingCar({ location, label }: { location: DriverLocation; label: string }) {
  // The marker travels from the previous point to the latest, so the line starts at the previous.
  const [segment, setSegment] = useState({ start: location, end: location });
  if (segment.end !== location) setSegment({ start: segment.end, end: location });
  // After a gap, such as a locked screen, an animation would show a position that is minutes old.
  const gapMs = Date.parse(location.updatedAt) - Date.parse(segment.start.updatedAt);
  const isAnimated = !useReducedMotion() && gapMs <= MAX_ANIMATED_GAP_MS;
  const lineStart = isAnimated ? segment.start : location;

  return (
    <>
      {location.polyline !== null && (
        <RouteLine points={[lineStart, ...decodePolyline(location.polyline)]} />
      )}
      <CarMarker
        coordinates={location}
        animationDurationMs={isAnimated ? LOCATION_UPDATE_INTERVAL_MS : 0}
        accessibilityLabel={label}
      />
    </>
  );
}
