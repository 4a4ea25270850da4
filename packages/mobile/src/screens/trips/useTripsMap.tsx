import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaCircle, decodePolyline, RouteOverlay } from '../../components';
import { useFormatters } from '../../i18n';
import type { Coordinates } from '../../platform';
import type { Trip } from '../../services/api';
import { useHomePlace } from '../places';
import { useTripFormatters } from './useTripFormatters';

// Two miles: the circles show where a matching trip can start and end.
const MATCH_RADIUS_METERS = 3219;
const MATCH_RADIUS_DEGREES = 0.029;

interface TripsMap {
  mapLabel: string;
  framedPoints: Coordinates[];
  overlays: ReactNode;
}

/** Returns MapSheetScreen's map props: the routes of `trips`, or the home area if there are none. */
export function useTripsMap(trips: readonly Trip[]): TripsMap {
  const { t } = useTranslation('trips');
  const { formatList } = useFormatters();
  const { formatSpokenRoute } = useTripFormatters();
  const home = useHomePlace();

  if (home && trips.length === 0) {
    return {
      mapLabel: t('map.home', { area: home.area }),
      framedPoints: [
        { lat: home.lat - MATCH_RADIUS_DEGREES, lng: home.lng },
        { lat: home.lat + MATCH_RADIUS_DEGREES, lng: home.lng },
      ],
      overlays: <AreaCircle center={home} radiusMeters={MATCH_RADIUS_METERS} />,
    };
  }

  // A return trip's markers would cover those of its outbound trip.
  const drawnTrips = trips.filter(trip => !trips.some(({ id }) => id === trip.outboundTripId));
  return {
    mapLabel: t('map.routes', { routes: formatList(drawnTrips.map(formatSpokenRoute)) }),
    framedPoints: drawnTrips.flatMap(trip => decodePolyline(trip.polyline)),
    overlays: drawnTrips.map(({ id, polyline }) => (
      <RouteOverlay key={id} encodedPolyline={polyline} areaRadiusMeters={MATCH_RADIUS_METERS} />
    )),
  };
}
