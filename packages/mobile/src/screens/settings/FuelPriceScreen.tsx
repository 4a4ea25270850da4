import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Fuel from 'lucide-react-native/icons/fuel';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Notice,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useCurrentUser, useDiscardConfirmation, useServerError } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function FuelPriceScreen({ navigation }: RootScreenProps<'FuelPrice'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { showToast } = useToast();
  const fuelPricePerGal = useCurrentUser()?.fuelPricePerGal ?? '';
  const form = useForm({ defaultValues: { fuelPricePerGal } });
  const { isDirty, isSubmitting } = form.formState;
  const { formError, showServerError } = useServerError(form);
  const { allowRemoval } = useDiscardConfirmation(isDirty);
  const [updateAccount] = api.useUpdateAccountMutation();

  const closeScreen = (): void => {
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('fuelPrice.saved'));
  };

  const submitForm = form.handleSubmit(accountUpdate =>
    updateAccount({ accountUpdate }).unwrap().then(closeScreen, showServerError),
  );

  return (
    <Screen
      header={<Header title={t('fuelPrice.title')} />}
      footer={
        <>
          <ErrorNotice message={formError} onRetry={submitForm} />
          <Button
            requiresNetwork
            label={t('common:actions.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Stack gap="page">
        <Stack gap="xs">
          <Text role="heading" variant="header">
            {t('fuelPrice.heading')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('fuelPrice.message')}
          </Text>
        </Stack>
        <FormTextField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="fuelPricePerGal"
          rules={{ required: t('fuelPrice.required') }}
          label={t('fuelPrice.label')}
          hint={t('fuelPrice.hint')}
          icon={DollarSign}
          inputMode="decimal"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <Notice icon={Fuel} message={t('fuelPrice.notice')} />
      </Stack>
    </Screen>
  );
}
