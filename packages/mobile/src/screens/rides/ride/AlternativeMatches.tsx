import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { CardSkeletons, Notice, QueryContent, Section } from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import { api, type Ride } from '../../../services/api';
import { MatchCard } from '../../trips';

/** Other drivers for the date of a rider's ride that its driver cancelled. */
export function AlternativeMatches({ ride }: { ride: Ride }) {
  const isPast = getServiceDate(ride.meetAt) < getServiceDate();
  if (ride.cancelledByRole !== 'driver' || ride.myTripId === null || isPast) return null;
  return <MatchesForDate ride={ride} tripId={ride.myTripId} />;
}

function MatchesForDate({ ride, tripId }: { ride: Ride; tripId: string }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation<RootNavigation>();
  const query = api.useListMatchesQuery({ tripId, date: ride.myTripDate });
  // The cancellation freed the seat, so the same driver matches again.
  const matches =
    query.currentData?.items.filter(({ trip }) => trip.id !== ride.driverTripId) ?? [];
  const emptyNotice = <Notice tone="neutral" icon={Search} message={t('alternatives.empty')} />;

  return (
    <Section title={t('alternatives.title')}>
      <QueryContent query={query} skeleton={<CardSkeletons count={1} />} notFound={emptyNotice}>
        {() =>
          matches.length === 0
            ? emptyNotice
            : matches.map(match => (
                <MatchCard
                  key={match.trip.id}
                  match={match}
                  onPress={() =>
                    navigation.navigate('TripDetail', {
                      myTripId: tripId,
                      tripId: match.trip.id,
                      rideDate: ride.myTripDate,
                    })
                  }
                />
              ))
        }
      </QueryContent>
    </Section>
  );
}
