import { useTranslation } from 'react-i18next';

import { Card, RouteSummary, type RouteEndpoint } from '../../components';
import { useFormatters } from '../../i18n';
import type { Trip } from '../../services/api';

/** The endpoints of the user's own trip, each with the area that other users see instead. */
export function TripRouteCard({ trip, isReversed }: { trip: Trip; isReversed?: boolean }) {
  const { t } = useTranslation('trips');
  const { formatIntersection } = useFormatters();
  const buildEndpoint = (label: string, area: string): RouteEndpoint => ({
    title: formatIntersection(label),
    subtitle: t('form.publicArea', { area }),
  });
  const origin = buildEndpoint(trip.originLabel, trip.originArea);
  const destination = buildEndpoint(trip.destLabel, trip.destArea);

  return (
    <Card>
      <RouteSummary
        origin={isReversed ? destination : origin}
        destination={isReversed ? origin : destination}
      />
    </Card>
  );
}
