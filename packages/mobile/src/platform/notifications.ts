// System notifications, and the periodic background task that fetches them.
import type { PermissionStatus, Unsubscribe } from './common';

/** The server's six notification types, and local ride reminders. */
export const NOTIFICATION_CHANNELS = [
  'match',
  'request',
  'response',
  'message',
  'setoff',
  'settled',
  'reminder',
] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** Returned unchanged when the user presses the notification. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Reminder extends Omit<LocalNotification, 'channel'> {
  /** When to display it, in milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface NotificationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames Android's channels. Call it at startup and when the language changes. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** Does nothing without permission. */
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes a displayed notification. Does nothing for an unknown `id`. */
  dismissNotification(id: string): Promise<void>;
  /** Replaces a reminder with the same ID. Ignores one whose `timestamp` has passed. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  listReminderIds(): Promise<string[]>;
  /** Removes every displayed notification and scheduled reminder, for sign-out. */
  cancelAllNotifications(): Promise<void>;
  addPressListener(listener: (data: NotificationData) => void): Unsubscribe;
  /** The press that opened the app before any listener existed. Add the listener first. */
  getInitialNotification(): Promise<NotificationData | null>;
}

export interface BackgroundFetchService {
  /**
   * Runs `task` in the background every 15 minutes at best. Resolves to false when the user has
   * turned background refresh off. Call it outside any screen: iOS can launch the app for a fetch
   * without a window, and then no screen renders.
   */
  start(task: () => Promise<void>): Promise<boolean>;
  stop(): Promise<void>;
}
