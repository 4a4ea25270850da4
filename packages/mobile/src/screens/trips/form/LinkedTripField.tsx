import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow } from '../../../components';
import type { Trip } from '../../../services/api';
import type { TripFormValues } from './tripFormValues';

interface LinkedTripFieldProps {
  control: Control<TripFormValues>;
  linkedTrip: Trip;
}

/** The switch that applies an edit to the other direction of a round trip. */
export function LinkedTripField({ control, linkedTrip }: LinkedTripFieldProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'form.linkedTrip' });
  const { field } = useController({ control, name: 'updateLinkedTrip' });
  return (
    <ListGroup>
      <SwitchRow
        label={t(linkedTrip.outboundTripId ? 'return' : 'outbound')}
        subtitle={t('hint')}
        value={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
