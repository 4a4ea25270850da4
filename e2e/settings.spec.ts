import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { choosePlace } from './support/places';
import { getAccount, openSettings } from './support/settings';
import { pressAlertButton } from './support/systemUi';

async function addPhoto(page: Page, buffer: Buffer): Promise<void> {
  await getButton(page, /^Edit profile/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Add a photo/).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await getButton(page, /^Change photo/).waitFor();
  await getButton(page, 'Save').click();
}

test('an edited car appears on the profile card', async ({ createUser }) => {
  const page = await openSettings(await createUser('Marisol'));

  await getButton(page, /^Edit profile/).click();
  await page.getByRole('switch', { name: 'I have a car' }).click();
  await page.getByRole('textbox', { name: 'Make' }).fill('Honda');
  await page.getByRole('textbox', { name: 'Model' }).fill('CR-V');
  await page.getByRole('radio', { name: 'Silver' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Highland Park · Silver Honda CR-V')).toBeVisible();
});

test('a new home changes the area on the profile card', async ({ createUser }) => {
  const page = await openSettings(await createUser('Marisol'));

  await getButton(page, /^Edit profile/).click();
  await getButton(page, /^Home/).click();
  await choosePlace(page, '26th & Colorado', /Santa Monica/);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile, Marisol, Santa Monica')).toBeVisible();
});

test('a refused mpg keeps the input and shows the server’s message', async ({ createUser }) => {
  const user = await createUser('Marisol', { profile: { mpg: 25 } });
  user.allowFailedRequest(/422.*\/me/);
  const page = await openSettings(user);

  await getButton(page, /^Edit profile/).click();
  await page.getByLabel('Miles per gallon').fill('400');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a number from 5 to 150, like 28.')).toBeInViewport();
  await expect(page.getByLabel('Miles per gallon')).toHaveValue('400');
});

test('an added photo appears on the profile card', async ({ createUser }) => {
  const page = await openSettings(await createUser('Marisol'));

  await addPhoto(page, await page.screenshot());

  await expect(getButton(page, /^Edit profile/).locator('img')).toHaveAttribute('src', /\/photo\?/);
});

test('a removed photo is deleted from the server', async ({ createUser }) => {
  const user = await createUser('Marisol');
  const page = await openSettings(user);
  await addPhoto(page, await page.screenshot());

  await getButton(page, /^Edit profile/).click();
  await getButton(page, /^Change photo/).click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => getAccount(user)).toMatchObject({ profile: { photoUrl: null } });
});

test('a file that is not a picture gets a message under the photo', async ({ createUser }) => {
  const user = await createUser('Marisol');
  user.allowFailedRequest(/422.*\/me\/photo/);
  const page = await openSettings(user);

  await addPhoto(page, Buffer.from('not a picture'));

  await expect(page.getByText('We couldn’t open that photo.')).toBeInViewport();
});

test('the selected language is saved to the account', async ({ createUser }) => {
  const user = await createUser('Lupe');
  const page = await openSettings(user);

  await getButton(page, /^Language/).click();
  await getButton(page, 'Español').click();

  await expect(getHeading(page, 'Ajustes')).toBeVisible();
  await expect.poll(() => getAccount(user)).toMatchObject({ locale: 'es' });
});

test('the dark appearance survives a restart', async ({ createUser }) => {
  const user = await createUser('Jordan', { colorScheme: 'light' });
  const page = await openSettings(user);
  await getButton(page, /^Appearance/).click();
  await getButton(page, 'Dark').click();
  await getButton(page, /^Appearance.*Dark/).waitFor();

  await openSettings(user);

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a gas price with a decimal comma is saved', async ({ createUser }) => {
  const page = await openSettings(await createUser('Marisol'));

  await getButton(page, /^Gas price/).click();
  await page.getByLabel('Price per gallon').fill('5,25');
  await page.keyboard.press('Enter');

  await expect(page.getByText('$5.25 / gal')).toBeVisible();
});

test('notification switches are saved', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const page = await openSettings(user);

  await page.getByRole('switch', { name: 'Marked settled' }).click();
  await page.getByRole('switch', { name: 'Email me what I miss' }).click();

  await expect
    .poll(() => user.api.get('/prefs'))
    .toMatchObject({ match: true, settled: false, email: false });
});

test('the permission banner disappears on return from the system settings', async ({
  createUser,
}) => {
  const page = await openSettings(await createUser('Jordan', { notificationPermission: 'denied' }));

  await getButton(page, 'Turn on').click();
  await page.getByRole('checkbox', { name: 'Notifications' }).check();
  await pressAlertButton(page, 'Done');

  await expect(page.getByText('Notifications are off on this phone.')).toBeHidden();
});

test('the privacy link opens the page in the app’s language', async ({ createUser }) => {
  const page = await openSettings(await createUser('Lupe', { language: 'es' }));

  const privacyPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacidad' }).click();

  await expect((await privacyPage).getByRole('heading', { level: 1 })).toHaveText(/privacidad/i);
});
