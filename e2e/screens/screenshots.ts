// Writes screenshots/DISPLAY/SCREEN-STATE.png. `npm run screenshots -- -g PATTERN` selects some.
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/stack';
import { capturePage } from './capturePage';
import { CATALOG, DISTINCT_ENTRIES } from './catalog';
import { DEFAULT_DISPLAY, test } from './fixtures';
import { TEXTS } from './texts';
import type { Display } from './types';

const LAYOUT_DELAY_MS = 200;

const BASE_DISPLAY: Display = { ...DEFAULT_DISPLAY, hasBasemap: process.env.BASEMAP !== 'false' };
const DISPLAYS: Record<string, Display> = {
  default: BASE_DISPLAY,
  'small-dark-es': {
    ...BASE_DISPLAY,
    language: 'es',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  'large-text': { ...BASE_DISPLAY, fontScale: 2 },
};

/** Scrolls every visible scroll view to its end, and returns whether any of them moved. */
function scrollToEnd(page: Page): Promise<boolean> {
  return page.locator('html, #root div:visible').evaluateAll(elements => {
    const scrollViews = elements.filter(
      element =>
        (element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto') &&
        element.scrollHeight - element.clientHeight - element.scrollTop > 40,
    );
    scrollViews.forEach(element => (element.scrollTop = element.scrollHeight));
    return scrollViews.length > 0;
  });
}

/** Reveals the end of the content, and returns false if that changes nothing. */
async function revealEnd(page: Page, { language }: Display): Promise<boolean> {
  if (await page.locator('dialog, [aria-modal]').count()) return false;
  const sheetHandle = page.getByRole('button', {
    name: TEXTS[language]['common.actions.resizeSheet'],
  });
  const hasSheet = await sheetHandle.isVisible();
  if (hasSheet) {
    await sheetHandle.dispatchEvent('click');
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  const hasScrolled = await scrollToEnd(page);
  if (hasScrolled) await page.waitForTimeout(LAYOUT_DELAY_MS);
  return hasSheet || hasScrolled;
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  for (const entry of display === BASE_DISPLAY ? CATALOG : DISTINCT_ENTRIES) {
    test(`${displayName}/${entry.name}`, async ({ openEntry }) => {
      const { page } = await openEntry(entry, display);
      const basePath = path.join(ROOT_DIRECTORY, 'screenshots', displayName, entry.name);
      await capturePage(page, `${basePath}.png`);
      if (!entry.isGeneric && (await revealEnd(page, display))) {
        await capturePage(page, `${basePath}.end.png`);
      }
    });
  }
}
