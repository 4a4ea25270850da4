// Merges Notifee's three sources of presses: foreground events, background events and app launch.
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';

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
  // The launch notification can also arrive as an event, and Android returns it on every call.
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
      const launch = await notifee.getInitialNotification();
      const data = isLaunchHandled ? pendingData : getNotificationData(launch?.notification);
      isLaunchHandled = true;
      pendingData = null;
      return data;
    },
  };
}
