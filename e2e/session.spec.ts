import type { Page } from '@playwright/test';

import { bookRide } from './support/arrange';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { openConnectedApp } from './support/notifications';
import { choosePlace } from './support/places';
import { completeRide, openRidesTab, TEN_MILE_TRIP } from './support/rides';
import { openSettings } from './support/settings';
import { signUp } from './support/signUp';
import { pressAlertButton } from './support/systemUi';

const REVOKED_SESSION_REQUEST = /401.*\/api\//;
const HOME = { query: 'sunset and alvarado', resultName: /Sunset Blvd/ };

async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Sign out/).click();
  await pressAlertButton(page, 'Sign out');
  await getButton(page, 'Sign in').waitFor();
}

test('acceptance: a new user signs up with an emailed code and sees both empty states of Trips', async ({
  api,
  createDevice,
}) => {
  const page = await (await createDevice()).openApp();

  await signUp(page, api, { firstName: 'D’Andre', home: HOME });

  await expect(getHeading(page, 'No matches yet — post your commute')).toBeVisible();
  await page.getByRole('tab', { name: 'My trips' }).click();
  await expect(getHeading(page, 'Post your first trip')).toBeVisible();
});

test('a session that was revoked while the app was closed returns to Welcome', async ({
  createUser,
}) => {
  const user = await createUser('Jordan');
  user.allowFailedRequest(REVOKED_SESSION_REQUEST);
  await user.api.delete('/auth/session');

  const page = await user.openApp();

  await expect(page.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
});

test('a session that is revoked while the app is open returns to Welcome', async ({
  createUser,
}) => {
  const user = await createUser('Jordan');
  user.allowFailedRequest(REVOKED_SESSION_REQUEST);
  const page = await openConnectedApp(user);

  await user.api.delete('/auth/session');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a timeout keeps the session and offers a retry', async ({ createUser }) => {
  const user = await createUser('Jordan');
  await user.page.route('**/api/me', () => {}, { times: 1 });
  const page = await user.openApp();

  await expect(page.getByText('Esquina is taking too long to answer.')).toBeVisible({
    timeout: 30_000,
  });
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('tab', { name: /^Trips/, selected: true })).toBeVisible();
});

test('signing out revokes the session', async ({ createUser }) => {
  const user = await createUser('Jordan');

  await signOut(await user.openApp());

  await expect(user.api.get('/me')).rejects.toThrow('401');
});

test('a sign-out in airplane mode is revoked after a restart with a connection', async ({
  createUser,
}) => {
  const user = await createUser('Jordan');
  const page = await openConnectedApp(user);
  await user.setOffline(true);
  await signOut(page);
  await page.goto('about:blank');
  await user.setOffline(false);
  await expect(user.api.get('/me')).resolves.toMatchObject({ id: user.id });

  await user.openApp();

  await expect.poll(() => user.api.get('/me').catch(String)).toMatch(/returned 401/);
});

test('signing out leaves nothing on the phone for the next account', async ({
  api,
  createUser,
}) => {
  const user = await createUser('Jordan');
  await bookRide(await createUser('Marisol'), user);
  const page = await user.openApp();
  const readStorage = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await getButton(page, 'Post trip').click();
  await getButton(page, /^To\b/).click();
  await choosePlace(page, 'UCLA', /UCLA/);
  await expect.poll(readStorage).toMatch(/(?=.*UCLA)(?=.*Marisol)/);
  await user.openApp();

  await signOut(page);
  await signUp(page, api, { firstName: 'Wei', home: HOME });

  await expect(getHeading(page, 'No matches yet — post your commute')).toBeVisible();
  expect(await readStorage()).not.toMatch(new RegExp(`Jordan|Marisol|UCLA|York Blvd|${user.id}`));
});

test('deleting the account warns about an unsettled ride', async ({ createUser }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  const { ride } = await bookRide(driver, rider, { trip: TEN_MILE_TRIP });
  await completeRide(driver, ride.id);
  const page = await openSettings(rider);

  await getButton(page, 'Delete account').click();

  await expect(getVisibleText(page, /You have 1 unsettled ride/)).toBeVisible();
  await expect(getVisibleText(page, 'You owe $1.46')).toBeVisible();
});

test('deleting the account returns to Welcome with a confirmation', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await bookRide(await createUser('Marisol'), rider);
  const page = await openSettings(rider);

  await getButton(page, 'Delete account').click();
  await getHeading(page, 'Before you go').waitFor();
  await getButton(page, 'Delete account').click();
  await pressAlertButton(page, 'Delete');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('You were signed out.')).toBeHidden();
});

test('a neighbor keeps a deleted account’s amount, without the name', async ({ createUser }) => {
  const [driver, rider] = [await createUser('Marisol'), await createUser('Jordan')];
  const { ride } = await bookRide(driver, rider, { trip: TEN_MILE_TRIP });
  await completeRide(driver, ride.id);

  await rider.api.delete('/me');

  const page = await openRidesTab(driver);
  await expect(getButton(page, /^A former member owes you \$1\.46/)).toBeVisible();
});
