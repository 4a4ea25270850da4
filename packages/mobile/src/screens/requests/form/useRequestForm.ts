import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useDiscardConfirmation, useServerError } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { useAppDispatch } from '../../../store';
import { cacheRequest } from '../requestCache';
import type { Stop } from '../stops';
import {
  getDefaultValues,
  type RequestFormContext,
  type RequestFormValues,
} from './requestFormValues';
import { listAvailableDates } from './schedule';
import { useCreateRequest, type RequestDraft } from './useCreateRequest';

/** The request form's state, validation and submission. */
export function useRequestForm(context: RequestFormContext, suggestedPoint: Stop | undefined) {
  const { match, myTrip, offer } = context;
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { createRequest, requestIds } = useCreateRequest(offer?.id);
  const form = useForm<RequestFormValues>({ defaultValues: getDefaultValues(context) });
  const { clearErrors, control, formState } = form;
  const { isDirty, isSubmitting, isSubmitted, isSubmitSuccessful } = formState;
  const { allowRemoval } = useDiscardConfirmation(isDirty);
  const { formError, showServerError } = useServerError(form, {
    meetLabel: 'meetingPoint',
    dropOffLabel: 'dropOffPoint',
  });

  // A selected date can become full while the form is open.
  const filterAvailableDates = (dates: string[]): string[] =>
    listAvailableDates(match).filter(date => dates.includes(date));

  const { field: meetingPointField } = useController({
    control,
    name: 'meetingPoint',
    rules: {
      validate: point => Boolean(point ?? suggestedPoint) || t('form.errors.meetingPointRequired'),
    },
  });
  const { field: rideDatesField } = useController({
    control,
    name: 'rideDates',
    rules: {
      validate: dates => filterAvailableDates(dates).length > 0 || t('form.errors.dateRequired'),
    },
  });
  const meetingPoint = meetingPointField.value ?? suggestedPoint;
  const rideDates = filterAvailableDates(rideDatesField.value);

  // Suggestions that load after a retry fill the field without a change event.
  useEffect(() => {
    if (suggestedPoint) clearErrors('meetingPoint');
  }, [clearErrors, suggestedPoint]);

  const submitForm = form.handleSubmit(async ({ dropOffPoint, meetTime, note }) => {
    if (!meetingPoint) return;
    const draft: RequestDraft = {
      fromTripId: myTrip.id,
      toTripId: match.trip.id,
      meetLabel: meetingPoint.label,
      meetLat: meetingPoint.lat,
      meetLng: meetingPoint.lng,
      dropOffLabel: dropOffPoint?.label,
      dropOffLat: dropOffPoint?.lat,
      dropOffLng: dropOffPoint?.lng,
      meetTime,
      rideDates,
      note,
    };
    try {
      dispatch(cacheRequest(await createRequest(draft)));
    } catch (error) {
      showServerError(error);
      return;
    }
    allowRemoval();
    showToast(t(`form.sent.${myTrip.role}`, { name: match.neighbor.firstName }));
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Requests', params: { direction: 'outgoing' } });
    }
  });

  // After a lost response, the pending request is this form's own, and Retry still applies.
  const { pendingRequest } = match;
  const isOwnOrReplaced = [requestIds.id, requestIds.replacesRequestId].includes(
    pendingRequest?.id,
  );

  return {
    control,
    errors: formState.errors,
    formError,
    meetingPoint,
    setMeetingPoint: (point: Stop): void => meetingPointField.onChange(point),
    rideDates,
    setRideDates: (dates: string[]): void => rideDatesField.onChange(dates),
    conflictingRequest: isOwnOrReplaced ? null : pendingRequest,
    isSubmitting,
    hasSubmitFailed: isSubmitted && !isSubmitSuccessful,
    submitForm: () => submitForm(),
  };
}
