// Shown between sign-in and the first `GET /me` response, and when that request fails.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ErrorState, Logo, Screen, Stack } from '../../components';
import { api } from '../../services/api';
import { signOut, useAppDispatch } from '../../store';
import { useTheme } from '../../theme';

export function AccountLoadingScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { error, isError, refetch } = api.useGetMeQuery();

  if (isError) {
    return (
      <Screen
        footer={<Button variant="text" label={t('signOut')} onPress={() => dispatch(signOut())} />}
      >
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Stack flex={1} gap="xl" align="center" justify="center">
      <Logo />
      <ActivityIndicator aria-label={t('common:loading')} color={colors.textMuted} />
    </Stack>
  );
}
