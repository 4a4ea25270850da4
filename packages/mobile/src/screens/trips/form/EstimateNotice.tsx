import { skipToken } from '@reduxjs/toolkit/query';
import Fuel from 'lucide-react-native/icons/fuel';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatters } from '../../../i18n';
import { api } from '../../../services/api';
import type { TripFormValues } from './tripFormValues';

/** The server's estimate of the route's distance and cost; renders nothing until it has loaded. */
export function EstimateNotice({ control }: { control: Control<TripFormValues> }) {
  const { t } = useTranslation('trips');
  const { formatDistance, formatMoney } = useFormatters();
  const [origin, destination] = useWatch({ control, name: ['origin', 'destination'] });
  const { currentData: estimate } = api.useEstimateTripQuery(
    origin && destination
      ? {
          originLat: origin.lat,
          originLng: origin.lng,
          destLat: destination.lat,
          destLng: destination.lng,
        }
      : skipToken,
  );
  if (!estimate || estimate.distanceMiles === 0) return null;

  const distance = formatDistance(estimate.distanceMiles);
  const cost = formatMoney(estimate.costTotal);
  return <Notice icon={Fuel} message={t('form.estimate', { distance, cost })} />;
}
