import { expect, test } from './support/fixtures';
import { getSignInFrame } from './support/systemUi';

test('a test login completes the authorization code flow', async ({ createDevice }) => {
  const device = await createDevice();
  const page = await device.openApp();

  await page.getByRole('button', { name: 'Sign in' }).click();
  const sessionResponse = page.waitForResponse('**/auth/session');
  await getSignInFrame(page).getByRole('button', { name: 'Jordan' }).click();

  expect((await sessionResponse).ok()).toBe(true);
});

test('a stored session opens the Trips tab', async ({ createUser }) => {
  const user = await createUser('Jordan', { hasBasemap: true });

  const page = await user.openApp();

  await expect(page.getByRole('tab', { name: /^Trips/, selected: true })).toBeVisible();
});
