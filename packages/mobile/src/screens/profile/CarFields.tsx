import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, ListGroup, Row, StepperRow, SwitchRow } from '../../components';
import { MAX_SEAT_COUNT } from '../trips';
import { CarColorField } from './CarColorField';
import type { ProfileValues } from './profileValues';

/** The optional car details, behind a switch. */
export function CarFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation('profile');
  const { control, setFocus } = form;
  const hasCar = useController({ control, name: 'hasCar' }).field;
  const seats = useController({ control, name: 'seats' }).field;

  return (
    <>
      <ListGroup>
        <SwitchRow
          label={t('car.toggle')}
          subtitle={t('car.toggleHint')}
          value={hasCar.value}
          onChange={hasCar.onChange}
        />
        {hasCar.value && (
          <StepperRow
            label={t('car.seats')}
            value={seats.value}
            minimum={1}
            maximum={MAX_SEAT_COUNT}
            onChange={seats.onChange}
          />
        )}
      </ListGroup>
      {hasCar.value && (
        <>
          <Row gap="m" align="flex-start">
            <FormTextField
              control={control}
              name="carMake"
              label={t('car.make')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('carModel')}
              style={styles.column}
            />
            <FormTextField
              control={control}
              name="carModel"
              label={t('car.model')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
              style={styles.column}
            />
          </Row>
          <CarColorField control={control} />
          <FormTextField
            control={control}
            name="mpg"
            label={t('car.mpg')}
            hint={t('car.mpgHint')}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('licensePlate')}
          />
          <FormTextField
            isOptional
            control={control}
            name="licensePlate"
            label={t('car.licensePlate')}
            hint={t('car.licensePlateHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
