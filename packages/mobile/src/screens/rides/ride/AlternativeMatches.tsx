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
  return <MatchesForDate tripId={ride.myTripId} date={ride.myTripDate} />;
}

function MatchesForDate({ tripId, date }: { tripId: string; date: string }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation<RootNavigation>();
  const query = api.useListMatchesQuery({ tripId, date });
  const emptyNotice = <Notice tone="neutral" icon={Search} message={t('alternatives.empty')} />;

  return (
    <Section title={t('alternatives.title')}>
      <QueryContent query={query} skeleton={<CardSkeletons count={1} />} notFound={emptyNotice}>
        {({ items }) =>
          items.length === 0
            ? emptyNotice
            : items.map(match => (
                <MatchCard
                  key={match.trip.id}
                  match={match}
                  onPress={() =>
                    navigation.navigate('TripDetail', {
                      myTripId: tripId,
                      tripId: match.trip.id,
                      rideDate: date,
                    })
                  }
                />
              ))
        }
      </QueryContent>
    </Section>
  );
}
