// The system tray. It opens briefly for a new notification, then collapses unless it has focus.
import { createRoot } from 'react-dom/client';

import type { LocalNotification, NotificationData, NotificationService } from '../../src/platform';
import { getPermissionStatus, requestPermission } from './permissions';
import { systemText } from './systemText';

const EXPANDED_DURATION_MS = 5_000;
/** setTimeout fires at once for a longer delay (about 25 days). */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createFakeNotificationService(): NotificationService {
  const notifications = new Map<string, LocalNotification>();
  const reminderTimeoutIds = new Map<string, number>();
  const pressListeners = new Set<(data: NotificationData) => void>();
  let collapseTimeoutId: number | undefined;

  const tray = document.createElement('details');
  tray.className = 'system system-tray';
  tray.ariaLabel = systemText.notifications;
  tray.hidden = true;
  const root = createRoot(document.body.appendChild(tray));

  function renderTray(isExpanded: boolean): void {
    tray.open = isExpanded;
    tray.hidden = notifications.size === 0;
    root.render(
      <>
        <summary>{notifications.size}</summary>
        {[...notifications.values()].reverse().map(notification => (
          <button key={notification.id} onClick={() => pressNotification(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
        ))}
      </>,
    );
  }

  function pressNotification({ id, data }: LocalNotification): void {
    notifications.delete(id);
    renderTray(false);
    pressListeners.forEach(listener => listener(data));
  }

  async function displayNotification(notification: LocalNotification): Promise<void> {
    if (getPermissionStatus('notifications') !== 'granted') {
      return;
    }
    notifications.set(notification.id, notification);
    renderTray(true);
    window.clearTimeout(collapseTimeoutId);
    collapseTimeoutId = window.setTimeout(
      () => renderTray(tray.contains(document.activeElement)),
      EXPANDED_DURATION_MS,
    );
  }

  function removeReminder(id: string): void {
    window.clearTimeout(reminderTimeoutIds.get(id));
    reminderTimeoutIds.delete(id);
  }

  return {
    getPermissionStatus: async () => getPermissionStatus('notifications'),
    requestPermission: () => requestPermission('notifications'),
    configureChannels: async () => {},
    displayNotification,
    async dismissNotification(id) {
      if (notifications.delete(id)) renderTray(false);
    },
    async scheduleReminder(reminder) {
      const delayMs = reminder.timestamp - Date.now();
      if (delayMs <= 0) {
        return;
      }
      function displayReminder(): void {
        removeReminder(reminder.id);
        void displayNotification({ ...reminder, channel: 'reminder' });
      }
      removeReminder(reminder.id);
      const timeoutId = window.setTimeout(displayReminder, Math.min(delayMs, MAX_TIMEOUT_MS));
      reminderTimeoutIds.set(reminder.id, timeoutId);
    },
    cancelReminder: async id => removeReminder(id),
    listReminderIds: async () => [...reminderTimeoutIds.keys()],
    async cancelAllNotifications() {
      [...reminderTimeoutIds.keys()].forEach(removeReminder);
      notifications.clear();
      renderTray(false);
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getInitialNotification: async () => null,
  };
}
