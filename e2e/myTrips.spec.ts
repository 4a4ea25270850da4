import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import type { MatchPage, Ride, RideRequest } from '../packages/mobile/src/services/api/generated';
import { bookRide, postTrip, sendRequest } from './support/arrange';
import { expect, test } from './support/fixtures';
import { getNotificationBanner, pressAlertButton } from './support/systemUi';
import { listTrips, openMyTrip } from './support/trips';

test('acceptance: deleting a trip cancels its pending request and notifies the requester', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const driverTrip = await postTrip(driver, 'driver');
  const { id } = await sendRequest(rider, await postTrip(rider, 'rider'), driverTrip);
  await rider.openApp();
  const page = await driver.openApp();
  await openMyTrip(page);

  await page.getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('This cancels 1 pending request.');
  await pressAlertButton(page, 'Delete trip');

  await expect(getNotificationBanner(rider.page)).toContainText(
    'The request with Marisol was cancelled',
  );
  await expect(page.getByText('Post your first trip')).toBeVisible();
  expect((await rider.api.get<RideRequest>(`/requests/${id}`)).status).toBe('cancelled');
});

test('the return trip can be added to a posted trip', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const { id } = await postTrip(user, 'rider');
  const page = await user.openApp();
  await openMyTrip(page);

  await page.getByRole('button', { name: 'Add the trip back' }).click();
  await page.getByRole('button', { name: 'Post the trip back' }).click();

  await expect(page.getByText('Santa Monica → Highland Park')).toBeVisible();
  expect(await listTrips(user)).toMatchObject([
    { id },
    { outboundTripId: id, windowStart: '17:00' },
  ]);
});

test('new days apply to both directions of a round trip', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const returnTrip = { id: randomUUID(), windowStart: '17:00', windowEnd: '17:30' };
  await postTrip(user, 'rider', { days: [1, 5], returnTrip });
  const page = await user.openApp();
  await openMyTrip(page);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect.poll(() => listTrips(user)).toMatchObject([{ days: [1] }, { days: [1] }]);
});

test('a paused trip is hidden from neighbors until it is resumed', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await postTrip(driver, 'driver');
  await postTrip(rider, 'rider');
  const countMatches = async () => (await rider.api.get<MatchPage>('/matches')).totalCount;
  const page = await driver.openApp();
  await openMyTrip(page);

  await page.getByRole('button', { name: 'Pause' }).click();
  await expect.poll(countMatches).toBe(0);

  await page.getByRole('button', { name: 'Resume' }).click();
  await expect.poll(countMatches).toBe(1);
});

for (const [choice, expectedState] of [
  ['Pause and keep my rides', 'scheduled'],
  ['Pause and cancel my rides', 'cancelled'],
]) {
  test(`"${choice}" leaves an agreed ride ${expectedState}`, async ({ createUser }) => {
    const driver = await createUser('Marisol');
    const { ride } = await bookRide(driver, await createUser('Jordan'));
    const page = await driver.openApp();
    await openMyTrip(page);

    await page.getByRole('button', { name: 'Pause' }).click();
    await page.getByRole('button', { name: choice }).click();

    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    expect((await driver.api.get<Ride>(`/rides/${ride.id}`)).state).toBe(expectedState);
  });
}

test('skipping a booked date notifies its rider', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { ride } = await bookRide(driver, rider);
  await rider.openApp();
  const page = await driver.openApp();
  await openMyTrip(page);
  await page.getByRole('button', { name: 'Skip a date' }).click();

  const name = `Skip ${moment(ride.rideDate).format('dddd, MMMM D')}`;
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('alertdialog')).toContainText('We’ll tell Jordan.');
  await pressAlertButton(page, 'Skip');

  await expect(getNotificationBanner(rider.page)).toContainText('Marisol can’t make it');
});

test('a skipped date can be restored', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  await postTrip(driver, 'driver');
  const page = await driver.openApp();
  await openMyTrip(page);
  await page.getByRole('button', { name: 'Skip a date' }).click();
  await page
    .getByRole('button', { name: /^Skip \w+day/ })
    .nth(1)
    .click();
  await expect(page.getByText('Skipped', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /^Undo/ }).click();

  await expect(page.getByText('Skipped', { exact: true })).toBeHidden();
});
