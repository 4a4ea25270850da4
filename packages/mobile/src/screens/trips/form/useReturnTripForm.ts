import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useClientId, useDiscardConfirmation, useServerError } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { api, type Trip } from '../../../services/api';
import { useAppDispatch } from '../../../store';
import { upsertCachedTrip } from '../tripCache';
import { buildReturnWindow } from './tripFormValues';

/** The state of the form that adds a return trip to `outboundTrip`. */
export function useReturnTripForm(outboundTrip: Trip) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const clientId = useClientId();
  const { showToast } = useToast();
  const [createReturnTrip] = api.useCreateReturnTripMutation();
  const form = useForm({ defaultValues: { window: buildReturnWindow(outboundTrip) } });
  const { isDirty, isSubmitting } = form.formState;
  const { field, fieldState } = useController({ control: form.control, name: 'window' });
  const { formError, showServerError } = useServerError(form, { windowEnd: 'window' });
  const { allowRemoval } = useDiscardConfirmation(isDirty);

  const submitForm = form.handleSubmit(async values => {
    const returnTripCreate = { id: clientId, ...values.window };
    try {
      const trip = await createReturnTrip({ tripId: outboundTrip.id, returnTripCreate }).unwrap();
      dispatch(upsertCachedTrip(trip));
      showToast(t('returnTrip.created'));
      allowRemoval();
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'Trips', params: { tripId: trip.id } });
      }
    } catch (error) {
      showServerError(error);
    }
  });
  const windowProps = {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };

  return { windowProps, formError, isSubmitting, submitForm };
}
