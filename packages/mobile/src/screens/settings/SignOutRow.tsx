import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../components';
import { usePlatform } from '../../platform';
import { signOut, useAppDispatch } from '../../store';
import { useTheme } from '../../theme';

export function SignOutRow({ email }: { email: string }) {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const { dialogs } = usePlatform();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  };

  return (
    <ListRow
      icon={LogOut}
      title={t('signOut.action')}
      subtitle={email}
      hasChevron={false}
      isDisabled={isSigningOut}
      trailing={isSigningOut && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      onPress={confirmSignOut}
    />
  );
}
