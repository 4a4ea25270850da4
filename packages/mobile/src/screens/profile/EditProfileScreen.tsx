import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Header, Screen, useToast } from '../../components';
import { useDiscardConfirmation } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { showToast } = useToast();
  const { form, formError, submitForm } = useProfileForm(closeScreen);
  const { isDirty, isSubmitting } = form.formState;
  const { allowRemoval } = useDiscardConfirmation(isDirty);

  function closeScreen(): void {
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('edit.saved'));
  }

  return (
    <Screen
      header={<Header title={t('edit.title')} />}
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
      <ProfileFields form={form} />
    </Screen>
  );
}
