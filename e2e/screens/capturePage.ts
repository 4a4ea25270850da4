import { expect, type Page } from '@playwright/test';

/** Takes a screenshot once every visible map is drawn, and also writes it to `path` if given. */
export async function capturePage(page: Page, path?: string): Promise<Buffer> {
  await expect(page.locator('[data-map-status=rendering]:visible')).toHaveCount(0);
  return page.screenshot({ path });
}
