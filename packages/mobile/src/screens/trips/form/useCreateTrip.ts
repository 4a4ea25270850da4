import { useRef } from 'react';

import { useClientId } from '../../../hooks';
import { api, isConnectionError, type Trip } from '../../../services/api';
import { buildTripUpdate, type TripFormValues } from './tripFormValues';

/** Returns a function that posts the form's trip and its return trip. Retries reuse their IDs. */
export function useCreateTrip(): (values: TripFormValues) => Promise<Trip> {
  const { clientId: tripId } = useClientId();
  const { clientId: returnTripId } = useClientId();
  const [createTrip] = api.useCreateTripMutation();
  const [updateTrip] = api.useUpdateTripMutation();
  const [createReturnTrip] = api.useCreateReturnTripMutation();
  const unacknowledgedBodyRef = useRef<string>(null);

  return async values => {
    const tripUpdate = buildTripUpdate(values);
    const returnTrip = values.returnWindow && { id: returnTripId, ...values.returnWindow };
    const tripCreate = { ...tripUpdate, id: tripId, returnTrip };
    const body = JSON.stringify(tripCreate);

    const { data: trip, error } = await createTrip({ tripCreate });
    if (!trip) {
      if (isConnectionError(error)) unacknowledgedBodyRef.current ??= body;
      throw error;
    }
    if ((unacknowledgedBodyRef.current ?? body) === body) return trip;

    // An attempt whose response was lost may have created the trip, without the edits made since.
    const updatedTrip = await updateTrip({ tripId, tripUpdate }).unwrap();
    if (returnTrip) await createReturnTrip({ tripId, returnTripCreate: returnTrip }).unwrap();
    return updatedTrip;
  };
}
