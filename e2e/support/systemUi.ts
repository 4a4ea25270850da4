// Operates what the preview draws in place of the operating system.
import type { FrameLocator, Locator, Page } from '@playwright/test';

export function getSignInFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[name=authorization]');
}

export async function pressAlertButton(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Waits for a system notification and expands the tray, in which each one is a button. */
export async function openNotificationTray(page: Page): Promise<Locator> {
  const tray = page.getByRole('group', { name: /^(Notifications|Notificaciones)$/ });
  await tray.evaluate(element => element.setAttribute('open', ''));
  await tray.locator('summary').focus();
  return tray;
}

/** The app's own alert, which replaces a system notification in the foreground. */
export function getNotificationBanner(page: Page): Locator {
  return page.getByRole('log', { name: /^(New notification|Notificación nueva)$/ });
}

/** Selects and confirms `time` (HH:mm) in the open time picker. */
export async function pickTime(page: Page, time: string): Promise<void> {
  const [hour, minute] = time.split(':');
  const wheels = page.locator('dialog').getByRole('listbox');
  await wheels
    .nth(0)
    .getByRole('option')
    .nth(Number(hour) % 12)
    .click();
  await wheels.nth(1).getByRole('option', { name: minute }).click();
  await wheels
    .nth(2)
    .getByRole('option')
    .nth(Number(hour) < 12 ? 0 : 1)
    .click();
  await confirmPicker(page);
}

/** Selects and confirms `date` (YYYY-MM-DD) in the open date picker. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.locator(`dialog [role=option][value^="${date}"]`).click();
  await confirmPicker(page);
}

async function confirmPicker(page: Page): Promise<void> {
  await page.locator('dialog').getByRole('button').last().click();
}
