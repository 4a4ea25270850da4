import { expect, type Page } from '@playwright/test';

/** In the open place search, selects the first result named `resultName` and confirms its pin. */
export async function choosePlace(
  page: Page,
  query: string,
  resultName: string | RegExp,
): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page
    .getByRole('group', { name: /^(Results|Resultados)$/ })
    .getByRole('button', { name: resultName })
    .first()
    .click();
  // Every result of the bundled gazetteer is approximate, so the pin picker always opens.
  const confirmButton = page.getByRole('button', { name: /^(Use this|Usar est[ae]) / });
  await confirmButton.click();
  await expect(confirmButton).toBeHidden();
}

/** Drags the pin picker's map, on a device with `hasBasemap`. One pixel is about two meters. */
export async function dragMap(page: Page, offsetX: number, offsetY: number): Promise<void> {
  const position = { x: 160, y: 160 };
  await page.getByRole('region', { name: /^Mapa?\. / }).hover({ position });
  await page.mouse.down();
  await page.mouse.move(position.x + offsetX, position.y + offsetY, { steps: 4 });
  // The map adds inertia to a drag that ends in motion.
  await page.waitForTimeout(300);
  await page.mouse.up();
}
