import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { usePlatform } from '../../../platform';
import type { Ride } from '../../../services/api';
import { getMeetingPoint } from './geometry';

/** Returns a function that opens a ride's meeting point in the navigation app. */
export function useDirections(): (ride: Ride) => Promise<void> {
  const { t } = useTranslation('rides');
  const { sharing } = usePlatform();
  const { showErrorToast } = useToast();
  return ride =>
    sharing
      .openNavigationApp(getMeetingPoint(ride))
      .catch(() => showErrorToast(t('ride.directionsError')));
}
