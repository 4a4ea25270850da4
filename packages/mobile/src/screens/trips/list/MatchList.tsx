import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PagedList, type PagedQueryResult } from '../../../components';
import type { Match } from '../../../services/api';
import { MatchCard } from '../MatchCard';

interface MatchListProps {
  query: PagedQueryResult<Match>;
  empty: ReactNode;
}

/** The "Going my way" tab. */
export function MatchList({ query, empty }: MatchListProps) {
  const navigation = useNavigation();
  const openMatch = ({ myTripId, trip }: Match): void =>
    navigation.navigate('TripDetail', { myTripId, tripId: trip.id });

  return (
    <PagedList
      query={query}
      empty={empty}
      getItemKey={match => `${match.myTripId}/${match.trip.id}`}
      renderItem={match => <MatchCard match={match} onPress={() => openMatch(match)} />}
    />
  );
}
