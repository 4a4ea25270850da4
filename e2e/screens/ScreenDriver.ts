// Opens one state after another on a single phone, and operates it by translation key.
import { expect, type Locator, type Page } from '@playwright/test';

import type { RestartOptions } from '../../packages/mobile/dev/previewController';
import { STORAGE_KEYS } from '../../packages/mobile/dev/storageKeys';
import type { ApiClient } from '../support/ApiClient';
import type { Device } from '../support/Device';
import { acknowledgeNotifications } from '../support/notifications';
import { RequestInterceptor } from './RequestInterceptor';
import type { SampleData } from './sampleData';
import { getTextPattern, type TextKey } from './texts';
import type { Display, ScreenState } from './types';

const TAB_NAMES = ['Trips', 'Requests', 'Rides', 'Settings'];
const INITIAL_SCREEN_NAMES = ['Welcome', 'AccountLoading', 'ProfileSetup'];

function listRoutes(name: string, params?: object): RestartOptions['routes'] {
  if (INITIAL_SCREEN_NAMES.includes(name)) return undefined;
  if (TAB_NAMES.includes(name)) return [{ name: 'Tabs', params: { screen: name, params } }];
  // Requests is the tab that takes the least time to render.
  return [
    { name: 'Tabs', params: { screen: 'Requests' } },
    { name, params },
  ];
}

export class ScreenDriver {
  readonly page: Page;
  private readonly interceptor = new RequestInterceptor();

  constructor(
    readonly device: Device,
    readonly display: Display,
    readonly data: SampleData,
    /** A client without a session, for the `/dev` routes. */
    readonly api: ApiClient,
  ) {
    this.page = device.page;
  }

  async start(): Promise<void> {
    const { now } = await this.api.get<{ now: string }>('/dev/clock');
    await this.page.clock.setSystemTime(now);
    const session = await this.page.context().newCDPSession(this.page);
    const insets = this.display.safeAreaInsets;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.interceptor.attach(this.page);
    // Many states are the result of a failed request.
    this.device.allowFailedRequest(/\/api\//);
  }

  async openScreen(name: string, state: ScreenState): Promise<void> {
    const { login = 'jordan', permission = 'granted' } = state;
    const client = login ? this.data.clients[login] : undefined;
    await this.resetDevice();
    if (new URL(this.page.url()).pathname !== '/') await this.loadPreview();
    if (client) await acknowledgeNotifications(client);
    this.interceptor.reset(state.stub);
    await this.page.evaluate(
      ({ storageEntries, ...options }) => {
        Object.assign(sessionStorage, storageEntries);
        return window.preview.restartApp(options);
      },
      {
        storageEntries: {
          [STORAGE_KEYS.location]: permission,
          [STORAGE_KEYS.notifications]: permission,
        },
        language: this.display.language,
        sessionToken: client?.token,
        routes: listRoutes(name, state.getParams?.(this.data)),
      },
    );
    if (state.runSteps) {
      await this.waitUntilIdle();
      await state.runSteps(this);
    }
    await expect(this.getByText(state.expectedText)).toBeVisible();
    await this.waitUntilIdle();
  }

  /** Opens a page that the server renders. `path` is relative to the API's address. */
  async openServerPage(path: string): Promise<void> {
    await this.resetDevice();
    await this.page.goto(`/api${path}`);
  }

  /** Presses the last control whose name starts with the text. A dialog follows its screen. */
  async press(key: TextKey, role: 'button' | 'radio' | 'switch' | 'tab' = 'button'): Promise<void> {
    const name = new RegExp(`^${getTextPattern(this.display.language, key)}`);
    // An event, unlike the mouse, also reaches a control below the visible part of a sheet.
    await this.page.getByRole(role, { name, disabled: false }).last().dispatchEvent('click');
  }

  async fillField(key: TextKey, value: string): Promise<void> {
    const name = new RegExp(`^${getTextPattern(this.display.language, key)}`);
    await this.page.getByLabel(name).and(this.page.locator('input, textarea')).fill(value);
  }

  private getByText(key: TextKey): Locator {
    const pattern = new RegExp(getTextPattern(this.display.language, key));
    const { page } = this;
    return page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first();
  }

  /** Undoes what a state can leave outside the app: a stub, airplane mode or a system dialog. */
  private async resetDevice(): Promise<void> {
    this.interceptor.reset();
    await this.page.context().setOffline(false);
    await this.page
      .locator('dialog')
      .evaluateAll(dialogs => dialogs.forEach(dialog => dialog.dispatchEvent(new Event('cancel'))));
  }

  private async loadPreview(): Promise<void> {
    await this.device.openApp();
    await this.page.getByRole('button').first().waitFor({ timeout: 60_000 });
    const { fontScale } = this.display;
    if (fontScale !== 1) {
      await this.page.evaluate(scale => window.preview.applyFontScale(scale), fontScale);
    }
  }

  /** Waits until no request is in flight and the document is the same in two samples. */
  private async waitUntilIdle(): Promise<void> {
    let previousHtml: string | undefined;
    const isIdle = async (): Promise<boolean> => {
      const html = await this.page.evaluate(() => document.body.innerHTML);
      const isUnchanged = html === previousHtml;
      previousHtml = this.interceptor.hasActiveRequests() ? undefined : html;
      return isUnchanged && previousHtml !== undefined;
    };
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
  }
}
