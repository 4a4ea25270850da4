// Shows the banner above every screen, and opens the subject of a pressed notification.

import { useEffect } from 'react';

import { useCurrentUser } from '../../hooks';
import { usePlatform } from '../../platform';
import { openSubject } from '../../services/notifications';
import { hideBanner, selectBannerNotification, useAppDispatch, useAppSelector } from '../../store';
import { NotificationBanner } from './NotificationBanner';

export function NotificationHost() {
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const notification = useAppSelector(selectBannerNotification);
  // The subjects' routes exist only for an account with a profile.
  const hasProfile = Boolean(useCurrentUser()?.profile);

  useEffect(() => {
    if (!hasProfile) return;
    const removePressListener = notifications.addPressListener(openSubject);
    void notifications.getInitialNotification().then(data => data && openSubject(data));
    return removePressListener;
  }, [hasProfile, notifications]);

  if (notification === null) return null;
  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onPress={() => {
        dispatch(hideBanner());
        openSubject(notification.data);
      }}
      onDismiss={() => dispatch(hideBanner())}
    />
  );
}
