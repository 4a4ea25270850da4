import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hand from 'lucide-react-native/icons/hand';
import Users from 'lucide-react-native/icons/users';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Header, Notice, Screen } from '../../../components';
import type { MatchSuggestion, Trip } from '../../../services/api';
import { DayFields } from './DayFields';
import { EstimateNotice } from './EstimateNotice';
import { LinkedTripField } from './LinkedTripField';
import { OptionFields } from './OptionFields';
import { RouteFields } from './RouteFields';
import { useTripForm } from './useTripForm';
import { WindowField } from './WindowField';

interface TripFormProps {
  /** Undefined creates a trip. */
  trip: Trip | undefined;
  suggestion: MatchSuggestion | undefined;
}

export function TripForm({ trip, suggestion }: TripFormProps) {
  const { t } = useTranslation('trips');
  const { form, formError, hasFieldError, isSubmitting, linkedTrip, submitForm } = useTripForm(
    trip,
    suggestion,
  );
  const { control } = form;
  const updateLinkedTrip = useWatch({ control, name: 'updateLinkedTrip' });
  const editedTrips = updateLinkedTrip ? [trip, linkedTrip] : [trip];
  const hasPendingRequests = editedTrips.some(item => item?.pendingRequestCount);

  return (
    <Screen
      header={<Header backKind="close" title={t(trip ? 'myTrip.edit' : 'form.createTitle')} />}
      footer={
        <>
          <ErrorNotice message={formError} onRetry={submitForm} />
          {/* The field with the error can be outside the viewport. */}
          {hasFieldError && (
            <Notice tone="danger" icon={CircleAlert} message={t('form.errors.summary')} />
          )}
          <Button
            requiresNetwork
            label={t(trip ? 'form.save' : 'postTrip')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {suggestion && !form.formState.isDirty && (
        <Notice
          tone="success"
          icon={Users}
          message={t('suggestions.applied', { count: suggestion.neighborCount })}
        />
      )}
      {linkedTrip && <LinkedTripField control={control} linkedTrip={linkedTrip} />}
      <RouteFields control={control} isLocked={trip?.isRouteLocked ?? false} />
      <Controller
        control={control}
        name="window"
        render={({ field, fieldState }) => (
          <WindowField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <DayFields control={control} />
      <OptionFields control={control} canAddReturnTrip={!trip} />
      <EstimateNotice control={control} />
      {hasPendingRequests && form.formState.isDirty && (
        <Notice tone="warning" icon={Hand} message={t('form.pendingRequests')} />
      )}
    </Screen>
  );
}
