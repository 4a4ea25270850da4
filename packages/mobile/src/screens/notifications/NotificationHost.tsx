// Shows the banners above every screen, and opens the subject of a pressed notification.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../hooks';
import { usePlatform } from '../../platform';
import { openSubject } from '../../services/notifications';
import { selectCancellationBanner, selectTransientBanner, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { NotificationBanner } from './NotificationBanner';

const TIMEOUT_MS = 5_000;

export function NotificationHost() {
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  const { notifications } = usePlatform();
  const cancellation = useAppSelector(selectCancellationBanner);
  const transient = useAppSelector(selectTransientBanner);
  // The subjects' routes exist only for an account with a profile.
  const hasProfile = Boolean(useCurrentUser()?.profile);

  useEffect(() => {
    if (!hasProfile) return;
    const removePressListener = notifications.addPressListener(openSubject);
    void notifications.getInitialNotification().then(data => data && openSubject(data));
    return removePressListener;
  }, [hasProfile, notifications]);

  return (
    <View
      role="log"
      aria-label={t('banner.label')}
      style={[styles.banners, { top: insets.top + spacing.s }]}
    >
      {cancellation && <NotificationBanner key={cancellation.id} notification={cancellation} />}
      {transient && (
        <NotificationBanner key={transient.id} notification={transient} timeoutMs={TIMEOUT_MS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    left: spacing.m,
    right: spacing.m,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
});
