import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  PagedList,
  replaceQueryItems,
  RouteSummary,
  Row,
  Text,
  type QueryResult,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import type { Trip, TripPage } from '../../../services/api';
import { TripCommitmentBadges, TripStatusBadge } from '../TripBadges';
import { TripDays } from '../TripDays';
import { useTripFormatters } from '../useTripFormatters';
import { usePostTripAction } from './usePostTripAction';

/** The "My trips" tab. */
export function MyTripList({ query }: { query: QueryResult<TripPage> }) {
  const { t } = useTranslation('trips');
  const postTripAction = usePostTripAction();

  return (
    <PagedList
      query={replaceQueryItems(query, query.currentData?.items ?? [])}
      getItemKey={trip => trip.id}
      renderItem={trip => <MyTripCard trip={trip} />}
      empty={
        <EmptyState
          illustration="car"
          title={t('noTrips.myTripsTitle')}
          message={t('noTrips.myTripsMessage')}
          action={postTripAction}
        />
      }
    />
  );
}

function MyTripCard({ trip }: { trip: Trip }) {
  const { formatTimeWindow } = useFormatters();
  const { formatRole } = useTripFormatters();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('MyTrip', { tripId: trip.id })}>
      <Row isWrapping gap="s" justify="space-between">
        <Text variant="header">{formatTimeWindow(trip.windowStart, trip.windowEnd)}</Text>
        <TripStatusBadge status={trip.status} />
      </Row>
      <RouteSummary origin={{ title: trip.originArea }} destination={{ title: trip.destArea }} />
      <Row isWrapping gap="s" justify="space-between">
        <TripDays schedule={trip} />
        <Text variant="caption" color="textMuted">
          {formatRole(trip)}
        </Text>
      </Row>
      <TripCommitmentBadges trip={trip} />
    </Card>
  );
}
