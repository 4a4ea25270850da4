import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/types';
import { TripForm } from './form/TripForm';
import { TripFallback } from './TripFallback';
import { useMyTrip } from './useMyTrip';

/** Posts a trip, or edits the trip `tripId`. */
export function TripFormScreen({ route: { params } }: RootScreenProps<'TripForm'>) {
  const { t } = useTranslation('trips');
  const { query, trip } = useMyTrip(params?.tripId);
  if (params && !trip) return <TripFallback title={t('myTrip.edit')} query={query} />;
  return <TripForm trip={trip} suggestion={params?.suggestion} />;
}
