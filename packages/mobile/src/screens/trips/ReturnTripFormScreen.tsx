import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Header, Notice, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import type { Trip } from '../../services/api';
import { useReturnTripForm } from './form/useReturnTripForm';
import { WindowField } from './form/WindowField';
import { TripFallback } from './TripFallback';
import { TripRouteCard } from './TripRouteCard';
import { useMyTrip } from './useMyTrip';
import { useTripFormatters } from './useTripFormatters';

/** Adds the return trip of the trip `tripId`: its endpoints swapped, with a window of its own. */
export function ReturnTripFormScreen({ route }: RootScreenProps<'ReturnTripForm'>) {
  const { t } = useTranslation('trips');
  const { query, trip } = useMyTrip(route.params.tripId);
  if (!trip) return <TripFallback title={t('returnTrip.add')} query={query} />;
  return <ReturnTripForm outboundTrip={trip} />;
}

function ReturnTripForm({ outboundTrip }: { outboundTrip: Trip }) {
  const { t } = useTranslation('trips', { keyPrefix: 'returnTrip' });
  const { formatSchedule } = useTripFormatters();
  const { windowProps, formError, isSubmitting, submitForm } = useReturnTripForm(outboundTrip);

  return (
    <Screen
      header={<Header backKind="close" title={t('add')} />}
      footer={
        <>
          <ErrorNotice message={formError} onRetry={submitForm} />
          <Button requiresNetwork label={t('post')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <TripRouteCard isReversed trip={outboundTrip} />
      <WindowField {...windowProps} outboundWindow={outboundTrip} />
      <Notice
        icon={Calendar}
        message={t('explanation', { schedule: formatSchedule(outboundTrip) })}
      />
    </Screen>
  );
}
