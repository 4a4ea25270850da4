import type { Page } from '@playwright/test';

import type { Ride } from '../packages/mobile/src/services/api/generated';
import { bookRide, getLocalDate } from './support/arrange';
import { test as base, expect, type User } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { addRider, openNextRide, openRidesTab, recordSentData } from './support/rides';
import { queryDatabase } from './support/stack';
import { getNotificationBanner, pressAlertButton } from './support/systemUi';

const POSITION_PATTERN = /\b(lat|lng|latitude|longitude)"?[:=]|-118\.\d/;

type Booking = Awaited<ReturnType<typeof bookRide>> & { driver: User; rider: User };

const test = base.extend<{ booking: Booking; countLocationRows: () => number }>({
  /** Marisol drives Jordan, and it is ten minutes before they meet. */
  booking: async ({ createUser, setClock }, use) => {
    const driver = await createUser('Marisol');
    const rider = await createUser('Jordan');
    const booking = await bookRide(driver, rider);
    await setClock(`${getLocalDate(1)}T07:00`);
    await use({ ...booking, driver, rider });
  },
  countLocationRows: ({ stack }, use) =>
    use(() => Number(queryDatabase(stack, 'SELECT count(*) FROM driver_locations'))),
});

function getCarMarker(page: Page) {
  return page.getByRole('img', { name: 'Marisol’s car' });
}

async function startRide(driver: User) {
  const page = await openNextRide(driver);
  await getButton(page, 'Set off').click();
  await expect(page.getByRole('img', { name: 'Your car' })).toBeVisible();
  return page;
}

/** Returns the positions that `page` sends in the next 30 s of the clock that `setClock` set. */
async function listFurtherPositions(page: Page, sentData: string[]) {
  const entryCount = sentData.length;
  for (let step = 0; step < 3; step++) await page.clock.fastForward(10_000);
  return sentData.slice(entryCount).filter(entry => POSITION_PATTERN.test(entry));
}

test('acceptance: Set off notifies the rider', async ({ booking: { driver, rider } }) => {
  const page = await openRidesTab(rider);
  await getButton(await openNextRide(driver), 'Set off').click();
  await expect(getNotificationBanner(page)).toContainText('Marisol set off');
});

test('acceptance: the rider sees the driver’s marker move', async ({ booking }) => {
  const page = await openNextRide(booking.rider);
  await startRide(booking.driver);
  await expect(getHeading(page, /^About \d+ min away$/)).toBeVisible();
  const getDistanceToIntersection = async () => {
    const car = await getCarMarker(page).boundingBox();
    const intersection = await page
      .getByRole('img', { name: 'York Blvd & Avenue 50' })
      .boundingBox();
    return intersection!.x - car!.x;
  };
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  const initialDistance = await getDistanceToIntersection();
  await expect.poll(getDistanceToIntersection).toBeLessThan(initialDistance - 3);
});

test('acceptance: the driver’s map shows the car and the corner, and no rider', async ({
  booking,
}) => {
  const riderPage = await openNextRide(booking.rider);
  await expect(riderPage.locator('.map-user-location')).toBeVisible();
  const page = await startRide(booking.driver);
  const labels = await page
    .getByRole('img')
    .evaluateAll(markers => markers.map(marker => marker.ariaLabel));
  expect(labels).toEqual(['York Blvd & Avenue 50', 'Your car']);
});

test('the rider’s app sends no position during a live ride', async ({ booking }) => {
  const { driver, rider } = booking;
  await rider.page.context().grantPermissions(['geolocation']);
  await rider.page.context().setGeolocation({ latitude: 34.1207, longitude: -118.2051 });
  const riderData = recordSentData(rider.page);
  const driverData = recordSentData(driver.page);
  const page = await openNextRide(rider);
  await startRide(driver);
  await expect(getCarMarker(page)).toBeVisible();
  await expect(page.locator('.map-user-location')).toBeVisible();

  await getButton(page, 'I’m at the corner').click();
  await expect(getVisibleText(driver.page, '“I’m at the corner”')).toBeVisible();
  await rider.setAppState('background');
  await rider.setAppState('active');
  await page.clock.fastForward(30_000);

  expect(driverData).toContainEqual(expect.stringMatching(POSITION_PATTERN));
  expect(riderData).toContainEqual(expect.stringContaining('"authenticate"'));
  expect(riderData.filter(entry => POSITION_PATTERN.test(entry))).toEqual([]);
});

test('acceptance: End ride deletes the location and removes the marker', async ({
  booking,
  countLocationRows,
}) => {
  const page = await openNextRide(booking.rider);
  const driverPage = await startRide(booking.driver);
  await expect(getCarMarker(page)).toBeVisible();

  await getButton(driverPage, 'End ride').click();
  await pressAlertButton(driverPage, 'End ride');

  await expect(getHeading(page, 'Ride ended')).toBeVisible();
  await expect(getCarMarker(page)).toBeHidden();
  expect(countLocationRows()).toBe(0);
});

test('Set off works when the driver refuses the location permission', async ({ createUser }) => {
  const driver = await createUser('Marisol', { locationPermission: 'undetermined' });
  const rider = await createUser('Jordan');
  await bookRide(driver, rider);
  const page = await openNextRide(driver);

  await getButton(page, 'Set off').click();
  await pressAlertButton(page, 'Set off');
  await pressAlertButton(page, 'Continue');
  await pressAlertButton(page, 'Don’t Allow');

  await expect(getButton(page, 'End ride')).toBeVisible();
  const riderPage = await openNextRide(rider);
  await expect(riderPage.getByRole('alert')).toContainText('Location not shared');
});

test('sharing starts once the driver allows it in the system settings', async ({
  createUser,
  countLocationRows,
}) => {
  const driver = await createUser('Marisol', { locationPermission: 'denied' });
  const { ride } = await bookRide(driver, await createUser('Jordan'));
  await driver.api.post(`/rides/${ride.id}/start`);
  const page = await openNextRide(driver);

  await getButton(page, 'Open settings').click();
  await page.getByRole('checkbox', { name: 'Location' }).check();
  await pressAlertButton(page, 'Done');

  await expect.poll(countLocationRows).toBe(1);
});

test('sharing resumes after a restart, without the Ride screen', async ({
  booking,
  stack,
  countLocationRows,
}) => {
  const page = await startRide(booking.driver);
  await page.goto('about:blank');
  queryDatabase(stack, 'DELETE FROM driver_locations');
  await booking.driver.openApp();
  await expect.poll(countLocationRows).toBe(1);
});

test('sharing continues in the background', async ({ booking: { driver } }) => {
  const sentData = recordSentData(driver.page);
  const page = await startRide(driver);
  await driver.setAppState('background');
  expect(await listFurtherPositions(page, sentData)).not.toEqual([]);
});

test('sharing stops in the background when the rider blocks the driver', async ({
  booking: { driver, rider },
}) => {
  driver.allowFailedRequest(/409.*\/location/);
  const sentData = recordSentData(driver.page);
  const page = await startRide(driver);
  await driver.setAppState('background');
  await rider.api.put(`/blocks/${driver.id}`);
  await expect.poll(() => listFurtherPositions(page, sentData)).toEqual([]);
});

test('sharing stops when the ride ends automatically', async ({
  booking: { driver },
  setClock,
}) => {
  driver.allowFailedRequest(/409.*\/location/);
  const sentData = recordSentData(driver.page);
  const page = await startRide(driver);
  await setClock(`${getLocalDate(1)}T11:05`);
  await expect(getHeading(page, 'Ride ended')).toBeVisible();
  expect(await listFurtherPositions(page, sentData)).toEqual([]);
});

test('a ride started hours early stops sharing at its timeout, and can start again', async ({
  createUser,
  setClock,
  countLocationRows,
}) => {
  const driver = await createUser('Marisol');
  driver.allowFailedRequest(/409.*\/location/);
  const { ride } = await bookRide(driver, await createUser('Jordan'));
  await setClock(`${getLocalDate(1)}T01:00`);
  await driver.api.post(`/rides/${ride.id}/start`);
  const sentData = recordSentData(driver.page);
  const page = await openNextRide(driver);
  await expect.poll(countLocationRows).toBe(1);

  await setClock(`${getLocalDate(1)}T07:00`);

  await expect(getButton(page, 'Set off')).toBeVisible();
  await expect.poll(() => listFurtherPositions(page, sentData)).toEqual([]);
  await getButton(page, 'Set off').click();
  await expect.poll(countLocationRows).toBe(1);
});

test('Set off starts the rides of both riders', async ({
  createUser,
  setClock,
  countLocationRows,
}) => {
  const driver = await createUser('Marisol');
  const { driverTrip } = await bookRide(driver, await createUser('Jordan'));
  await addRider(driver, driverTrip, await createUser('Ana'));
  await setClock(`${getLocalDate(1)}T07:00`);
  await startRide(driver);
  expect(countLocationRows()).toBe(2);
});

test('End ride for one of two riders keeps sharing with the other', async ({
  createUser,
  setClock,
  countLocationRows,
}) => {
  const driver = await createUser('Marisol');
  const ana = await createUser('Ana');
  const { driverTrip, ride } = await bookRide(driver, await createUser('Jordan'));
  const anaRide = await addRider(driver, driverTrip, ana);
  await setClock(`${getLocalDate(1)}T07:00`);
  await driver.api.post(`/rides/${ride.id}/start`);
  const sentData = recordSentData(driver.page);
  const page = await openNextRide(driver);
  await expect.poll(countLocationRows).toBe(2);

  await getButton(page, 'End ride').click();
  await getButton(page, 'Only Ana').click();
  await pressAlertButton(page, 'End ride');

  await expect(getHeading(page, 'Meet Jordan at 7:10')).toBeVisible();
  expect(await ana.api.get<Ride>(`/rides/${anaRide.id}`)).toMatchObject({ state: 'ended' });
  expect(await listFurtherPositions(page, sentData)).not.toEqual([]);
  expect(countLocationRows()).toBe(1);
});
