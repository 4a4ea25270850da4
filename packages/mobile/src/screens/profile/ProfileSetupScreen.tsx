// The first screen of a new account. Saving the profile replaces it with the tabs.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, Stack, Text, TextLink } from '../../components';
import { useCurrentUser } from '../../hooks';
import { usePlatform } from '../../platform';
import { signOut, useAppDispatch } from '../../store';
import { spacing } from '../../theme';
import { ProfileFields } from './ProfileFields';
import { ProfileFooter } from './ProfileFooter';
import { useExitConfirmation } from './useExitConfirmation';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = usePlatform();
  const email = useCurrentUser()?.email ?? '';
  const profileForm = useProfileForm();
  const { isDirty } = profileForm.form.formState;
  useExitConfirmation(isDirty);

  const confirmDiscard = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('auth:signOut'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    });

  const cancelSetup = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) await dispatch(signOut());
  };

  return (
    <Screen footer={<ProfileFooter {...profileForm} label={t('common:actions.continue')} />}>
      <Stack gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('setup.title')}
        </Text>
        <Text variant="small" color="textMuted">
          {t('setup.message')}
        </Text>
      </Stack>
      <ProfileFields form={profileForm.form} />
      <Stack align="center" style={styles.account}>
        <Text variant="caption" color="textMuted" align="center">
          {t('setup.signedInAs', { email })}
        </Text>
        <TextLink label={t('auth:signOut')} onPress={cancelSetup} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.s },
  account: { marginTop: 'auto', paddingTop: spacing.s },
});
