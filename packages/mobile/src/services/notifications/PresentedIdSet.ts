// The IDs of the notifications that this device has presented. The latest ones are stored, so that
// a failed acknowledgement does not repeat an alert after a restart. It writes to storage directly,
// because redux-persist writes from a timer.

import type { CacheStorage } from '../../platform';

const STORAGE_KEY = 'presentedNotificationIds';
const MAX_STORED_ID_COUNT = 500;

export class PresentedIdSet {
  private readonly storage: CacheStorage;
  private readonly ids = new Set<string>();
  private isRestored = false;

  constructor(storage: CacheStorage) {
    this.storage = storage;
  }

  /** Reads the stored IDs on the first call. */
  async restoreIds(): Promise<void> {
    if (this.isRestored) return;
    this.isRestored = true;
    const storedIds = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
    storedIds.forEach(id => this.ids.add(id));
  }

  hasId(id: string): boolean {
    return this.ids.has(id);
  }

  async addIds(ids: readonly string[]): Promise<void> {
    ids.forEach(id => this.ids.add(id));
    const latestIds = [...this.ids].slice(-MAX_STORED_ID_COUNT);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(latestIds));
  }

  async clearIds(): Promise<void> {
    this.ids.clear();
    await this.storage.removeItem(STORAGE_KEY);
  }
}
