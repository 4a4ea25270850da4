import { useFocusEffect } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useToast } from '../../components';
import { useAppResume } from '../../hooks';
import { usePlatform, type PermissionStatus } from '../../platform';

/** Visible without the notification permission, which is rechecked on focus and on app resume. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation('settings');
  const { crashReporter, notifications, sharing } = usePlatform();
  const { showErrorToast } = useToast();
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback((): void => {
    notifications
      .getPermissionStatus()
      .then(setStatus, error => crashReporter.captureException(error));
  }, [crashReporter, notifications]);
  useFocusEffect(refreshStatus);
  useAppResume(refreshStatus);

  const enableNotifications = async (): Promise<void> => {
    try {
      if (status === 'denied') await sharing.openSystemSettings();
      else setStatus(await notifications.requestPermission());
    } catch {
      showErrorToast(t('notifications.openSettingsFailed'));
    }
  };

  if (status === undefined || status === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('notifications.permissionDenied')}
      action={{ label: t('notifications.turnOn'), onPress: enableNotifications }}
    />
  );
}
