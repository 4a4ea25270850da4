import type { Page } from '@playwright/test';

import type { PushNotificationPage } from '../../packages/mobile/src/services/api/generated';
import type { ApiClient } from './ApiClient';
import type { User } from './fixtures';

const LAUNCH_TIMEOUT_MS = 60_000;

export async function acknowledgeNotifications(api: ApiClient): Promise<void> {
  const { items } = await api.get<PushNotificationPage>('/notifications?limit=100');
  await api.post('/notifications/acknowledge', { ids: items.map(({ id }) => id) });
}

/** Opens the app without the alerts for what the test has arranged, and waits for its socket. */
export async function openConnectedApp(user: User): Promise<Page> {
  await acknowledgeNotifications(user.api);
  // The app registers the device once the socket is ready.
  const registration = user.page.waitForResponse('**/api/devices', { timeout: LAUNCH_TIMEOUT_MS });
  await Promise.all([registration, user.openApp()]);
  return user.page;
}
