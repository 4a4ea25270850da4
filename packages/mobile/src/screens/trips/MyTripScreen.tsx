import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Button, MapSheetScreen, Notice, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { TripButtons, TripLinks } from './myTrip/TripActions';
import { useDeleteTrip } from './myTrip/useDeleteTrip';
import { TripCommitmentBadges, TripStatusBadge } from './TripBadges';
import { TripFallback } from './TripFallback';
import { TripRouteCard } from './TripRouteCard';
import { useMyTrip } from './useMyTrip';
import { useTripFormatters } from './useTripFormatters';
import { useTripsMap } from './useTripsMap';

/** One of the user's own trips, with its status and every action on it. */
export function MyTripScreen({ route }: RootScreenProps<'MyTrip'>) {
  const { t } = useTranslation('trips');
  const { formatTimeWindow } = useFormatters();
  const { formatDays, formatRole } = useTripFormatters();
  const { query, trips, trip: listedTrip } = useMyTrip(route.params.tripId);
  const { deleteTrip, deletedTrip } = useDeleteTrip();
  const trip = listedTrip ?? deletedTrip;
  const mapProps = useTripsMap(trip ? [trip] : []);
  if (!trip) return <TripFallback title={t('tabs.myTrips')} query={query} />;

  const isRoundTrip =
    trip.outboundTripId !== null || trips.some(other => other.outboundTripId === trip.id);

  return (
    <MapSheetScreen {...mapProps} mapRatio={0.3} query={query} footer={<TripButtons trip={trip} />}>
      <Stack>
        <Row isWrapping gap="s" justify="space-between">
          <Text role="heading" variant="title">
            {formatTimeWindow(trip.windowStart, trip.windowEnd)}
          </Text>
          <TripStatusBadge status={trip.status} />
        </Row>
        <Text variant="caption" color="textMuted">
          {`${formatDays(trip)} · ${formatRole(trip)}`}
        </Text>
      </Stack>
      <TripCommitmentBadges trip={trip} />
      {trip.status !== 'open' && (
        <Notice tone="neutral" icon={Info} message={t(`myTrip.statusHints.${trip.status}`)} />
      )}
      <TripRouteCard trip={trip} />
      <TripLinks trip={trip} isRoundTrip={isRoundTrip} />
      <Button
        requiresNetwork
        variant="danger"
        label={t('delete.action')}
        onPress={() => deleteTrip(trip)}
      />
    </MapSheetScreen>
  );
}
