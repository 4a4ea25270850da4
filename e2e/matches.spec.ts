import { postTrip } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getNotificationBanner } from './support/systemUi';
import { fillTripForm } from './support/trips';

function getMatchCard({ page }: User, firstName: string) {
  return page.getByRole('button', { name: new RegExp(`${firstName}.* \\d seats?`) });
}

test('acceptance: posting a matching trip notifies both users and lists each for the other', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await postTrip(driver, 'driver');
  await driver.openApp();
  await fillTripForm(await rider.openApp());

  await rider.page.getByRole('button', { name: 'Post trip' }).click();

  await Promise.all([
    expect(getNotificationBanner(driver.page)).toContainText('Jordan is going your way'),
    expect(getNotificationBanner(rider.page)).toContainText('Marisol is going your way'),
  ]);
  await expect(getMatchCard(driver, 'Jordan')).toBeVisible();
  await expect(getMatchCard(rider, 'Marisol')).toBeVisible();
});

test('the floating card selects the trip to match', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  const evening = { windowStart: '17:00', windowEnd: '17:45' };
  await postTrip(await createUser('Marisol'), 'driver');
  await postTrip(await createUser('Daniel'), 'driver', evening);
  await postTrip(rider, 'rider');
  await postTrip(rider, 'rider', evening);
  const page = await rider.openApp();
  await expect(getMatchCard(rider, 'Marisol')).toBeVisible();

  await page.getByRole('button', { name: /All my trips/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /5:00–5:45 PM/ })
    .click();

  await expect(getMatchCard(rider, 'Daniel')).toBeVisible();
  await expect(getMatchCard(rider, 'Marisol')).toBeHidden();
});

test('saving the suggestion to leave earlier finds a match', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await postTrip(await createUser('Marisol'), 'driver');
  await postTrip(rider, 'rider', { windowStart: '07:30', windowEnd: '08:00' });
  const page = await rider.openApp();

  await page
    .getByRole('button', { name: 'Leave 15 minutes earlier and 1 neighbor matches' })
    .click();
  await expect(page.getByRole('button', { name: 'Earliest: 7:15 AM' })).toBeVisible();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getMatchCard(rider, 'Marisol')).toBeVisible();
});

test('saving the suggestion to ride instead finds the other driver', async ({ createUser }) => {
  const driver = await createUser('Daniel');
  await postTrip(await createUser('Marisol'), 'driver');
  await postTrip(driver, 'driver');
  const page = await driver.openApp();

  await page.getByRole('button', { name: '1 neighbor also drives this way' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getMatchCard(driver, 'Marisol')).toBeVisible();
});

test('a user without matches can share an invitation', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await postTrip(rider, 'rider');
  const page = await rider.openApp();

  await page.getByRole('button', { name: 'Invite a neighbor' }).click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'I commute from Highland Park to Santa Monica',
  );
});

test.describe('with cached lists', () => {
  let rider: User;

  test.beforeEach(async ({ createUser }) => {
    rider = await createUser('Jordan');
    await postTrip(await createUser('Marisol'), 'driver');
    await postTrip(rider, 'rider');
    await rider.openApp();
    // The cache is persisted asynchronously.
    await rider.page.waitForFunction(() =>
      ['seatsFree', 'isRouteLocked'].every(key => JSON.stringify(sessionStorage).includes(key)),
    );
  });

  for (const isColdStart of [false, true]) {
    test(`acceptance: airplane mode shows them and disables Post trip${isColdStart ? ' after a cold start' : ''}`, async () => {
      const { page } = rider;

      await rider.setOffline(true);
      if (isColdStart) await rider.openApp();

      await expect(page.getByText('Offline.', { exact: true })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Post trip' })).toBeDisabled();
      await expect(getMatchCard(rider, 'Marisol')).toBeVisible();
      await page.getByRole('tab', { name: 'My trips' }).click();
      await expect(page.getByRole('button', { name: /^7:00–7:30 AM Open/ })).toBeVisible();
    });
  }

  test('a restart shows the matches before any request returns', async () => {
    await rider.page.route('**/api/**', () => {});

    await rider.openApp();

    await expect(getMatchCard(rider, 'Marisol')).toBeVisible();
  });
});
