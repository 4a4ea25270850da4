// Android's location foreground service, which keeps the position watch alive in the background.
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';

import type { LocationSharingOptions } from '../location';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeMarkup } from './androidNotification';

const CHANNEL_ID = 'location-sharing';

/** Call this from index.js. The service runs until `stopForegroundService`. */
export function registerForegroundService(): void {
  notifee.registerForegroundService(() => new Promise(() => {}));
}

export async function startForegroundService({
  channelName,
  title,
  body,
}: LocationSharingOptions['notification']): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: CHANNEL_ID,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
}

export function stopForegroundService(): Promise<void> {
  return notifee.stopForegroundService();
}
