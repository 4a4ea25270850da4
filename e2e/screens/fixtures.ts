// The catalog's tests share a database and a phone, because preparing either takes seconds.
import { test as base, expect } from '@playwright/test';

import { ApiClient } from '../support/ApiClient';
import { PHONE_OPTIONS } from '../support/browser';
import { launchDevice } from '../support/Device';
import { clearStack, getStack } from '../support/stack';
import { loadSampleData } from './sampleData';
import { ScreenDriver } from './ScreenDriver';
import type { CatalogEntry, Display } from './types';

const SEED_TIMEOUT_MS = 60_000;

export const DEFAULT_DISPLAY: Display = {
  language: 'en',
  colorScheme: 'light',
  viewport: PHONE_OPTIONS.viewport,
  safeAreaInsets: { top: 47, bottom: 34 },
  fontScale: 1,
  hasBasemap: false,
};

interface TestFixtures {
  /** Shows `entry` on a phone with `display`. The test fails on any console error. */
  openEntry: (entry: CatalogEntry, display: Display) => Promise<ScreenDriver>;
}

interface WorkerFixtures {
  /** Returns the same driver until it is called with another `display`. */
  getDriver: (display: Display) => Promise<ScreenDriver>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  getDriver: [
    async ({ browser, playwright }, use, { parallelIndex }) => {
      const stack = getStack(parallelIndex);
      const requestContext = await playwright.request.newContext({ timeout: SEED_TIMEOUT_MS });
      const api = new ApiClient(requestContext, stack.apiUrl);
      clearStack(stack);
      const data = await loadSampleData(api, stack);
      let driver: ScreenDriver | undefined;

      await use(async display => {
        if (driver?.display === display) return driver;
        await driver?.device.close();
        const { language, colorScheme, viewport, deviceScaleFactor, hasBasemap } = display;
        const options = { language, colorScheme, viewport, deviceScaleFactor, hasBasemap };
        const device = await launchDevice(browser, stack.previewUrl, options);
        driver = new ScreenDriver(device, display, data, api);
        await driver.start();
        return driver;
      });
      await driver?.device.close();
      await requestContext.dispose();
    },
    { scope: 'worker' },
  ],

  openEntry: ({ getDriver }, use) =>
    use(async (entry, display) => {
      const driver = await getDriver(display);
      await entry.open(driver);
      expect(driver.device.listUnexpectedErrors(), 'console errors').toEqual([]);
      return driver;
    }),
});

export { expect };
