// Local notifications and reminders, with Notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../common';
import {
  NOTIFICATION_CHANNELS,
  type LocalNotification,
  type NotificationChannel,
  type NotificationService,
} from '../notifications';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeMarkup } from './androidNotification';
import { registerPressHandlers } from './notificationPresses';

// Android reports DENIED both before the first prompt and after a refusal.
const HAS_REQUESTED_PERMISSION_KEY = 'platform:hasRequestedNotificationPermission';

/** These do not pop up over the app in use. */
const NON_URGENT_CHANNELS: readonly NotificationChannel[] = ['match', 'settled'];

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  const hasRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(HAS_REQUESTED_PERMISSION_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasRequested ? 'denied' : 'undetermined';
}

function buildNotification({ id, channel, title, body, data }: LocalNotification): Notification {
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: channel,
      showTimestamp: true,
      // Each further match only updates the count in the displayed notification.
      onlyAlertOnce: channel === 'match',
    },
    ios: { sound: 'default', threadId: channel },
  };
}

export function createNotificationService(): NotificationService {
  return {
    ...registerPressHandlers(),
    getPermissionStatus,

    async requestPermission() {
      await notifee.requestPermission();
      await AsyncStorage.setItem(HAS_REQUESTED_PERMISSION_KEY, 'true');
      return getPermissionStatus();
    },

    configureChannels: names =>
      notifee.createChannels(
        NOTIFICATION_CHANNELS.map(channel => ({
          id: channel,
          name: names[channel],
          sound: 'default',
          importance: NON_URGENT_CHANNELS.includes(channel)
            ? AndroidImportance.DEFAULT
            : AndroidImportance.HIGH,
        })),
      ),

    async displayNotification(notification) {
      if ((await getPermissionStatus()) === 'granted') {
        await notifee.displayNotification(buildNotification(notification));
      }
    },

    async scheduleReminder({ timestamp, ...content }) {
      // Notifee rejects a timestamp in the past.
      if (timestamp <= Date.now()) {
        return;
      }
      const notification = buildNotification({ ...content, channel: 'reminder' });
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Fires during Doze, without the restricted SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    cancelReminder: id => notifee.cancelNotification(id),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
