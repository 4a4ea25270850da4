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
