// A neighbor's trip that matches one of the user's.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { decodePolyline, MapSheetScreen, QueryContent } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { MatchNotFound } from './MatchNotFound';
import { NeighborMenuButton } from './NeighborProfile';
import { MatchActions } from './tripDetail/MatchActions';
import { MatchSummary } from './tripDetail/MatchSummary';
import { TripAreasOverlay } from './tripDetail/TripAreasOverlay';
import { useMatch } from './tripDetail/useMatch';

export function TripDetailScreen({ navigation, route: { params } }: RootScreenProps<'TripDetail'>) {
  const { t } = useTranslation('requests');
  const { query, match, detail } = useMatch(params.myTripId, params.tripId);
  const encodedPolyline = match?.trip.polyline ?? '';
  const routePoints = useMemo(() => decodePolyline(encodedPolyline), [encodedPolyline]);

  const openForm = (): void => navigation.navigate('RequestForm', params);

  return (
    <MapSheetScreen
      query={query}
      mapRatio={0.35}
      mapLabel={t('tripDetail.map')}
      framedPoints={routePoints}
      overlays={match && <TripAreasOverlay trip={match.trip} />}
      actions={<NeighborMenuButton variant="floating" neighbor={match?.neighbor} />}
      footer={match && <MatchActions match={match} detail={detail} onOpenForm={openForm} />}
    >
      <QueryContent query={query} notFound={<MatchNotFound />}>
        {loadedMatch => <MatchSummary match={loadedMatch} />}
      </QueryContent>
    </MapSheetScreen>
  );
}
