// One emulated phone: a browser context with the preview's page, and the errors that it logs.
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../packages/mobile/dev/storageKeys';
import type { Language, PermissionStatus } from '../../packages/mobile/src/platform/common';
import { PHONE_OPTIONS } from './browser';

const FAILED_REQUEST_REPORT = /^(Failed to load resource|WebSocket connection to)/;

export interface DeviceOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'deviceScaleFactor' | 'reducedMotion' | 'timezoneId' | 'viewport'
> {
  language?: Language;
  /** True gives maps streets and gestures. Without a GPU, each such map takes seconds to draw. */
  hasBasemap?: boolean;
  /** Both permissions default to `granted`. */
  locationPermission?: PermissionStatus;
  notificationPermission?: PermissionStatus;
  sessionToken?: string;
}

export class Device {
  private readonly errors: string[] = [];
  private readonly allowedFailures: RegExp[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.errors.push(`${message.text()} ${message.location().url}`);
      }
    });
  }

  /** Starts the app, or restarts it with its stored session and cache. */
  async openApp(): Promise<Page> {
    await this.page.goto('/');
    return this.page;
  }

  /** Allows the browser's report of a failed request, which holds its status and then its URL. */
  allowFailedRequest(pattern: RegExp): void {
    this.allowedFailures.push(pattern);
  }

  /** Airplane mode. The app's own files stay available, as on a phone, so `openApp` still works. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.allowFailedRequest(/ERR_INTERNET_DISCONNECTED/);
    await this.page.context().route(
      url => !url.pathname.startsWith('/api/'),
      async route => route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(isOffline);
  }

  /** Changes React Native's AppState, which follows the document's visibility in the preview. */
  async setAppState(appState: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  async close(): Promise<void> {
    await this.page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }

  listUnexpectedErrors(): string[] {
    const isAllowed = (error: string) =>
      FAILED_REQUEST_REPORT.test(error) &&
      this.allowedFailures.some(pattern => pattern.test(error));
    return this.errors.filter(error => !isAllowed(error));
  }
}

export async function launchDevice(
  browser: Browser,
  previewUrl: string,
  options: DeviceOptions,
): Promise<Device> {
  const {
    language = 'en',
    hasBasemap = false,
    locationPermission = 'granted',
    notificationPermission = 'granted',
    sessionToken,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    ...contextOptions,
    baseURL: previewUrl,
    locale: `${language}-US`,
  });
  await context.addInitScript(
    entries => {
      // Only the first load is initialized, so that a restart keeps what the app has changed.
      if (location.protocol === 'http:' && sessionStorage.length === 0) {
        Object.assign(sessionStorage, entries);
      }
    },
    {
      [STORAGE_KEYS.hasBasemap]: String(hasBasemap),
      [STORAGE_KEYS.location]: locationPermission,
      [STORAGE_KEYS.notifications]: notificationPermission,
      ...(sessionToken && { [STORAGE_KEYS.sessionToken]: sessionToken }),
    },
  );
  return new Device(await context.newPage());
}
