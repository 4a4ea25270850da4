// One ride for a rider, or one occurrence with all of its riders for a driver.

import { useTranslation } from 'react-i18next';

import { DetailSkeleton, Header, QueryContent, Screen } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { isNotFoundError } from '../../../services/api';
import { getOccurrence } from '../occurrences';
import { RideNotFound } from '../RideNotFound';
import { useRide } from '../useRide';
import { RideView } from './RideView';

export function RideScreen({ route }: RootScreenProps<'Ride'>) {
  const { t } = useTranslation('rides');
  const { rideId } = route.params;
  const query = useRide(rideId);

  if (query.currentData && !isNotFoundError(query.error)) {
    return <RideView key={rideId} query={query} occurrence={getOccurrence(query.currentData)} />;
  }
  return (
    <Screen header={<Header title={t('ride.title')} />}>
      <QueryContent query={query} skeleton={<DetailSkeleton />} notFound={<RideNotFound />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
