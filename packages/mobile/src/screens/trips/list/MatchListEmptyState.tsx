import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import type { Trip } from '../../../services/api';
import { NoMatchesState } from './NoMatchesState';
import { usePostTripAction } from './usePostTripAction';

interface MatchListEmptyStateProps {
  trips: readonly Trip[];
  selectedTrip: Trip | undefined;
  onShowMyTrips: () => void;
}

/** Explains an empty match list: no trip, no open trip, or no neighbor yet. */
export function MatchListEmptyState(props: MatchListEmptyStateProps) {
  const { trips, selectedTrip, onShowMyTrips } = props;
  const { t } = useTranslation('trips');
  const postTripAction = usePostTripAction();
  const openTrips = trips.filter(trip => trip.status === 'open');

  if (trips.length === 0) {
    return (
      <EmptyState
        illustration="streetSigns"
        title={t('noTrips.matchesTitle')}
        message={t('noTrips.matchesMessage')}
        action={postTripAction}
      />
    );
  }
  if (openTrips.length === 0) {
    return (
      <EmptyState
        illustration="trafficCone"
        title={t('noOpenTrips.title')}
        message={t('noOpenTrips.message')}
        action={{ label: t('noOpenTrips.action'), variant: 'tinted', onPress: onShowMyTrips }}
      />
    );
  }
  return <NoMatchesState openTrips={openTrips} selectedTrip={selectedTrip} />;
}
