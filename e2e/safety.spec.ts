import type { Page } from '@playwright/test';

import { bookRide, postTrip } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openNextRide } from './support/rides';
import { openSettings } from './support/settings';
import { queryDatabase } from './support/stack';
import { pressAlertButton } from './support/systemUi';

async function openRideMenu(driver: User, rider: User): Promise<Page> {
  await bookRide(driver, rider);
  const page = await openNextRide(rider);
  await getButton(page, 'More options').click();
  return page;
}

async function sendReport(page: Page, name = 'Marisol'): Promise<void> {
  await getButton(page, `Report ${name}`).click();
  await page.getByRole('radio', { name: 'Unsafe driving' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Ran a red light');
  await getButton(page, 'Send report').click();
  await getHeading(page, 'Thanks for telling us').waitFor();
}

test('blocking from a ride cancels it after a confirmation that says so', async ({
  createUser,
  stack,
}) => {
  const page = await openRideMenu(await createUser('Marisol'), await createUser('Jordan'));

  await getButton(page, 'Block Marisol').click();
  await expect(page.getByRole('alertdialog')).toContainText('cancels your requests and rides');
  await pressAlertButton(page, 'Block');

  await expect(page.getByText('You blocked Marisol')).toBeVisible();
  await expect(getHeading(page, 'No rides coming up')).toBeVisible();
  expect(queryDatabase(stack, 'SELECT state FROM rides')).toBe('cancelled');
});

test('a block hides the match from the blocked neighbor too', async ({ createUser }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  await postTrip(driver, 'driver');
  await postTrip(rider, 'rider');

  await rider.api.put(`/blocks/${driver.id}`);

  await expect(getHeading(await driver.openApp(), 'No matches yet')).toBeVisible();
});

test('unblocking in Settings restores the match', async ({ createUser }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  await postTrip(driver, 'driver');
  await postTrip(rider, 'rider');
  await rider.api.put(`/blocks/${driver.id}`);
  const page = await openSettings(rider);

  await getButton(page, 'Blocked neighbors').click();
  await getButton(page, 'Unblock Marisol').click();
  await pressAlertButton(page, 'Unblock');
  await getHeading(page, 'You haven’t blocked anyone').waitFor();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: /^Trips/ }).click();
  await expect(getButton(page, /Marisol.*Driving/)).toBeVisible();
});

test('a report is stored with its reason and details', async ({ createUser, stack }) => {
  const page = await openRideMenu(await createUser('Marisol'), await createUser('Jordan'));

  await sendReport(page);

  expect(queryDatabase(stack, 'SELECT reason, details FROM reports')).toBe(
    'unsafe_driving|Ran a red light',
  );
});

test('a reported neighbor can be blocked from the confirmation', async ({ createUser }) => {
  const page = await openRideMenu(await createUser('Marisol'), await createUser('Jordan'));
  await sendReport(page);

  await getButton(page, 'Block Marisol').click();
  await pressAlertButton(page, 'Block');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Blocked neighbors').click();
  await expect(getButton(page, 'Unblock Marisol')).toBeVisible();
});

test('a blocked neighbor can still be reported', async ({ createUser, stack }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  await rider.api.put(`/blocks/${driver.id}`);
  const page = await openSettings(rider);
  await getButton(page, 'Blocked neighbors').click();

  await sendReport(page);

  expect(queryDatabase(stack, 'SELECT count(*) FROM reports')).toBe('1');
});

test('a neighbor who blocks first can still be reported', async ({ createUser, stack }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  await bookRide(driver, rider);
  const page = await openNextRide(rider);
  await driver.api.put(`/blocks/${rider.id}`);
  await getHeading(page, 'Ride cancelled').waitFor();
  await getButton(page, 'More options').click();

  await sendReport(page, 'this person');

  expect(queryDatabase(stack, 'SELECT reported_user_id FROM reports')).toBe(driver.id);
});
