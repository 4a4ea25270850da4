// Presents each notification once, whichever way it arrives, and acknowledges it in a batch.
// It uses no timers, which Android suspends in the background.

import type { CacheStorage } from '../../platform';
import { selectSessionToken, type AppStore } from '../../store';
import { api, type Cursor, type PushNotification, type PushNotificationPage } from '../api';
import {
  buildAlert,
  buildMatchSummary,
  canPresentAlerts,
  presentAlerts,
  type Alert,
} from './alerts';
import { PresentedIdSet } from './PresentedIdSet';

const PAGE_SIZE = 100;
const MAX_BATCH_SIZE = 500;
const MATCH_GROUP_INTERVAL_MS = 60_000;

export class NotificationInbox {
  private readonly store: AppStore;
  private readonly presentedIds: PresentedIdSet;
  private queue: PushNotification[] = [];
  private processing: Promise<void> | null = null;
  private matchGroup = { count: 0, updatedAt: 0 };

  constructor(store: AppStore, storage: CacheStorage) {
    this.store = store;
    this.presentedIds = new PresentedIdSet(storage);
  }

  /** Notifications that arrive while an acknowledgement is in flight form the next batch. */
  addNotifications(notifications: readonly PushNotification[]): Promise<void> {
    if (notifications.length === 0) return Promise.resolve();
    this.queue.push(...notifications);
    this.processing ??= this.processQueue();
    return this.processing;
  }

  /** Adds what this device has not acknowledged. A failed request leaves it for the next call. */
  async fetchNotifications(): Promise<void> {
    const token = selectSessionToken(this.store.getState());
    const notifications: PushNotification[] = [];
    let cursor: Cursor = null;
    do {
      const page = await this.fetchPage(cursor);
      notifications.push(...(page?.items ?? []));
      cursor = page?.nextCursor ?? null;
    } while (cursor !== null);
    if (selectSessionToken(this.store.getState()) !== token) return;
    await this.addNotifications(notifications);
  }

  /** Discards the state of the account that signed out. */
  async resetState(): Promise<void> {
    this.queue = [];
    this.matchGroup = { count: 0, updatedAt: 0 };
    await this.presentedIds.clearIds();
  }

  private async fetchPage(cursor: Cursor): Promise<PushNotificationPage | undefined> {
    const queryArg = { cursor, limit: PAGE_SIZE };
    // Joining a request that is already in flight could miss a notification created since it began.
    await this.store.dispatch(api.util.getRunningQueryThunk('listNotifications', queryArg));
    const { data, isSuccess } = await this.store.dispatch(
      api.endpoints.listNotifications.initiate(queryArg, { subscribe: false, forceRefetch: true }),
    );
    return isSuccess ? data : undefined;
  }

  private async processQueue(): Promise<void> {
    try {
      while (this.queue.length > 0) await this.processBatch(this.queue.splice(0, MAX_BATCH_SIZE));
    } finally {
      this.processing = null;
    }
  }

  private async processBatch(batch: readonly PushNotification[]): Promise<void> {
    const token = selectSessionToken(this.store.getState());
    await this.presentedIds.restoreIds();
    // An unacknowledged batch is mailed, and is fetched again on resume.
    if (!(await this.store.dispatch(canPresentAlerts()))) return;
    if (selectSessionToken(this.store.getState()) !== token) return;

    const notificationsById = new Map(batch.map(notification => [notification.id, notification]));
    const ids = [...notificationsById.keys()];
    const newNotifications = [...notificationsById.values()].filter(
      ({ id }) => !this.presentedIds.hasId(id),
    );
    await this.store.dispatch(presentAlerts(this.buildAlerts(newNotifications)));
    await this.presentedIds.addIds(ids);
    // If this fails, the next fetch returns the same IDs, which are then only acknowledged.
    await this.store.dispatch(
      api.endpoints.acknowledgeNotifications.initiate(
        { notificationAcknowledgement: { ids } },
        { track: false },
      ),
    );
  }

  /** Matches share one alert for as long as they arrive within `MATCH_GROUP_INTERVAL_MS`. */
  private buildAlerts(notifications: readonly PushNotification[]): Alert[] {
    const alerts = notifications.filter(({ type }) => type !== 'match').map(buildAlert);
    const matches = notifications.filter(({ type }) => type === 'match');
    const latestMatch = matches.at(-1);
    if (!latestMatch) return alerts;

    const isSameGroup = Date.now() - this.matchGroup.updatedAt < MATCH_GROUP_INTERVAL_MS;
    const count = (isSameGroup ? this.matchGroup.count : 0) + matches.length;
    this.matchGroup = { count, updatedAt: Date.now() };
    return [count > 1 ? buildMatchSummary(count) : buildAlert(latestMatch), ...alerts];
  }
}
