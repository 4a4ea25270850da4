import { useTranslation } from 'react-i18next';

import { Header, Screen, useToast } from '../../components';
import { useDiscardConfirmation } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { ProfileFields } from './ProfileFields';
import { ProfileFooter } from './ProfileFooter';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { showToast } = useToast();
  const profileForm = useProfileForm(closeScreen);
  const { isDirty } = profileForm.form.formState;
  const { allowRemoval } = useDiscardConfirmation(isDirty);

  function closeScreen(): void {
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('edit.saved'));
  }

  return (
    <Screen
      header={<Header title={t('edit.title')} />}
      footer={<ProfileFooter {...profileForm} label={t('common:actions.save')} />}
    >
      <ProfileFields form={profileForm.form} />
    </Screen>
  );
}
