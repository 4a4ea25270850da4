import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import {
  useClientId,
  useCurrentUser,
  useDiscardConfirmation,
  useServerError,
} from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { api, selectTripsQuery, type MatchSuggestion, type Trip } from '../../../services/api';
import { useAppDispatch, useAppSelector, type RootState } from '../../../store';
import { upsertCachedTrip } from '../tripCache';
import {
  buildExistingTripValues,
  buildNewTripValues,
  buildTripUpdate,
  type TripFormValues,
} from './tripFormValues';

const FORM_FIELDS_BY_API_FIELD = {
  originLabel: 'origin',
  destLabel: 'destination',
  windowEnd: 'window',
  'returnTrip.windowEnd': 'returnWindow',
} as const;

/** Returns the other direction of a round trip, unless it is archived. */
function selectLinkedTrip(state: RootState, trip: Trip): Trip | undefined {
  return selectTripsQuery(state).data?.items.find(
    other =>
      other.status !== 'archived' &&
      (other.outboundTripId === trip.id || other.id === trip.outboundTripId),
  );
}

/** The state of the form that edits `trip`, or creates a trip when it is undefined. */
export function useTripForm(trip: Trip | undefined, suggestion: MatchSuggestion | undefined) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const profile = useCurrentUser()?.profile;
  const linkedTrip = useAppSelector(state => trip && selectLinkedTrip(state, trip));
  const { showToast } = useToast();
  const newTripId = useClientId();
  const returnTripId = useClientId();
  const [createTrip] = api.useCreateTripMutation();
  const [updateTrip] = api.useUpdateTripMutation();
  const form = useForm<TripFormValues>({
    defaultValues: trip ? buildExistingTripValues(trip, suggestion) : buildNewTripValues(profile),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const { formError, showServerError } = useServerError(form, FORM_FIELDS_BY_API_FIELD);
  const { allowRemoval } = useDiscardConfirmation(isDirty);

  const submitNewTrip = async (values: TripFormValues): Promise<void> => {
    const returnTrip = values.returnWindow && { id: returnTripId, ...values.returnWindow };
    const tripCreate = { ...buildTripUpdate(values), id: newTripId, returnTrip };
    const createdTrip = await createTrip({ tripCreate }).unwrap();
    dispatch(upsertCachedTrip(createdTrip));
    showToast(t(values.returnWindow ? 'form.createdWithReturn' : 'form.created'));
    allowRemoval();
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Trips', params: { tripId: createdTrip.id } });
    }
  };

  const submitChanges = async (tripId: string, values: TripFormValues): Promise<void> => {
    const tripUpdate = buildTripUpdate(values);
    const updateLinkedTrip = linkedTrip !== undefined && values.updateLinkedTrip;
    dispatch(upsertCachedTrip(await updateTrip({ tripId, tripUpdate, updateLinkedTrip }).unwrap()));
    showToast(t('form.updated'));
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  };

  const submitForm = form.handleSubmit(values =>
    (trip ? submitChanges(trip.id, values) : submitNewTrip(values)).catch(showServerError),
  );
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');

  return { form, formError, hasFieldError, isSubmitting, linkedTrip, submitForm };
}
