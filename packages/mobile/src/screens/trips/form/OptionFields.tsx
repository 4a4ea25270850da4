import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, ListGroup, StepperRow, SwitchRow } from '../../../components';
import { useFormatters } from '../../../i18n';
import { MAX_SEAT_COUNT } from '../seats';
import { buildReturnWindow, type TripFormValues } from './tripFormValues';
import { WindowField } from './WindowField';

interface OptionFieldsProps {
  control: Control<TripFormValues>;
  canAddReturnTrip: boolean;
}

/** A driver's seats, and the return trip with its window. */
export function OptionFields({ control, canAddReturnTrip }: OptionFieldsProps) {
  const { t } = useTranslation('trips');
  const { formatTimeWindow } = useFormatters();
  const [role, outboundWindow] = useWatch({ control, name: ['role', 'window'] });
  const seats = useController({ control, name: 'seatsTotal' });
  const returnTrip = useController({ control, name: 'returnWindow' });
  const { value: returnWindow, onChange: setReturnWindow } = returnTrip.field;
  const returnTimes =
    returnWindow && formatTimeWindow(returnWindow.windowStart, returnWindow.windowEnd);

  return (
    <>
      {(role === 'driver' || canAddReturnTrip) && (
        <ListGroup>
          {role === 'driver' && (
            <StepperRow
              label={t('form.seats')}
              minimum={1}
              maximum={MAX_SEAT_COUNT}
              value={seats.field.value}
              onChange={seats.field.onChange}
            />
          )}
          {canAddReturnTrip && (
            <SwitchRow
              label={t('returnTrip.add')}
              subtitle={
                returnTimes
                  ? t('returnTrip.leaving', { window: returnTimes })
                  : t('returnTrip.hint')
              }
              value={returnWindow !== null}
              onChange={isOn => setReturnWindow(isOn ? buildReturnWindow(outboundWindow) : null)}
            />
          )}
        </ListGroup>
      )}
      <FieldError message={seats.fieldState.error?.message} />
      {returnWindow && (
        <WindowField
          outboundWindow={outboundWindow}
          value={returnWindow}
          onChange={setReturnWindow}
          error={returnTrip.fieldState.error?.message}
        />
      )}
    </>
  );
}
