import { useState } from 'react';

import { CarMarker, decodePolyline, RouteLine } from '../../../components';
import { LOCATION_UPDATE_INTERVAL_MS } from '../../../platform';
import { api, type DriverLocation, type Ride } from '../../../services/api';
import {
  selectDriverLocation,
  selectIsOnline,
  selectIsSocketConnected,
  useAppSelector,
} from '../../../store';
import { useRideText } from '../useRideText';

/** The driver's car during a live ride. Fetches the point, and polls while the socket is down. */
export function DriverOverlay({ ride }: { ride: Ride }) {
  const { t, getUserName } = useRideText();
  const location = useAppSelector(state => selectDriverLocation(state, ride.id));
  const isPolling = useAppSelector(
    state => selectIsOnline(state) && !selectIsSocketConnected(state),
  );
  api.endpoints.getDriverLocation.useQuerySubscription(
    { rideId: ride.id },
    { pollingInterval: isPolling ? LOCATION_UPDATE_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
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

  return (
    <>
      {location.polyline !== null && (
        <RouteLine points={[segment.start, ...decodePolyline(location.polyline)]} />
      )}
      <CarMarker
        coordinates={location}
        animationDurationMs={LOCATION_UPDATE_INTERVAL_MS}
        accessibilityLabel={label}
      />
    </>
  );
}
