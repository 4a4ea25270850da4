// Merges Notifee's three sources of presses: foreground events, background events and app launch.
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationData, NotificationService } from '../notifications';

type PressSource = Pick<NotificationService, 'addPressListener' | 'getInitialNotification'>;

/** Returns null for a notification without data, such as the foreground service's. */
function getNotificationData(notification: Notification | undefined): NotificationData | null {
  const entries = Object.entries(notification?.data ?? {});
  return entries.length === 0
    ? null
    : Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

/** Notifee requires its background handler while the bundle loads, before any component mounts. */
export function registerPressHandlers(): PressSource {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingData: NotificationData | null = null;
  // Android returns the launch notification on every call, and can also send it as an event.
  let isLaunchHandled = false;

  function handleEvent({ type, detail }: Event): void {
    const data = type === EventType.PRESS ? getNotificationData(detail.notification) : null;
    if (data === null) {
      return;
    }
    isLaunchHandled = true;
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    addPressListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async getInitialNotification() {
      // iOS also sends the launch press as an event, a second later, which would open it twice.
      const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      const data = isLaunchHandled ? pendingData : getNotificationData(launch?.notification);
      isLaunchHandled = true;
      pendingData = null;
      return data;
    },
  };
}
