import type { Ride } from '../packages/mobile/src/services/api/generated';
import { bookRide, getLocalDate, postTrip } from './support/arrange';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { addRider, openNextRide, openRidesTab, TEN_MILE_TRIP } from './support/rides';
import { getNotificationBanner, pressAlertButton } from './support/systemUi';

const CAR = {
  carMake: 'Honda',
  carModel: 'CR-V',
  carColor: 'silver',
  licensePlate: '8ABC123',
} as const;

const RETURN_TRIP = {
  originLabel: '2425 Olympic Blvd',
  originLat: 34.029,
  originLng: -118.471,
  destLabel: '5420 York Blvd',
  destLat: 34.119,
  destLng: -118.197,
  windowStart: '17:00',
  windowEnd: '17:30',
};

test('a phone set to Tokyo shows the ride in Los Angeles time', async ({ createUser }) => {
  const rider = await createUser('Jordan', { timezoneId: 'Asia/Tokyo' });
  await bookRide(await createUser('Marisol'), rider);
  const page = await openNextRide(rider);
  await expect(getHeading(page, 'Tomorrow at 7:10 AM')).toBeVisible();
});

test('a cold start in airplane mode shows the next ride’s corner, time and car', async ({
  createUser,
}) => {
  const rider = await createUser('Jordan');
  await bookRide(await createUser('Marisol', { profile: CAR }), rider);
  const page = await rider.openApp();
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('8ABC123'));

  await rider.setOffline(true);
  await rider.openApp();
  await page.getByRole('tab', { name: /^Rides/ }).click();
  await getButton(page, /^Next ride.*7:10 AM.*York Blvd & Avenue 50.*Silver Honda CR-V/).click();

  await expect(page.getByRole('img', { name: 'License plate 8ABC123' })).toBeVisible();
  await expect(getButton(page, 'Can’t make it')).toBeDisabled();
});

test('a rider does not see the other rider’s name or corner', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { driverTrip } = await bookRide(driver, rider, { trip: TEN_MILE_TRIP });
  await addRider(driver, driverTrip, await createUser('Ana'));

  const page = await openNextRide(rider);

  await expect(getButton(page, /At most \$1\.46.*\$0\.97/)).toBeVisible();
  await expect(page.getByText(/\bAna\b|Avenue 54/)).toHaveCount(0);
});

test('Can’t make it for everyone cancels the rides of both riders', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const { driverTrip } = await bookRide(driver, await createUser('Jordan'));
  await addRider(driver, driverTrip, await createUser('Ana'));
  const page = await openNextRide(driver);

  await getButton(page, 'Can’t make it').click();
  await getButton(page, /^Everyone/).click();
  await pressAlertButton(page, 'Cancel rides');

  await expect(getHeading(page, 'You cancelled this ride')).toBeVisible();
  const { items } = await driver.api.get<{ items: Ride[] }>('/rides?scope=past');
  expect(items.map(ride => ride.state)).toEqual(['cancelled', 'cancelled']);
});

test('after the driver cancels, the rider is shown other matches for that date', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await bookRide(driver, rider);
  await postTrip(await createUser('Daniel'), 'driver', { date: getLocalDate(1) });
  await postTrip(await createUser('Priya'), 'driver', { date: getLocalDate(2) });
  const page = await openRidesTab(rider);
  const driverPage = await openNextRide(driver);

  await getButton(driverPage, 'Can’t make it').click();
  await pressAlertButton(driverPage, 'Cancel ride');
  await getNotificationBanner(page).getByText('Marisol can’t make it').click();

  await expect(getHeading(page, 'Marisol can’t make it')).toBeVisible();
  await expect(getButton(page, /seats free/)).toHaveText([/Daniel/]);
});

test('a yes to Did you ride? adds the ride to the balance', async ({ createUser, setClock }) => {
  const rider = await createUser('Jordan');
  await bookRide(await createUser('Marisol'), rider, { trip: TEN_MILE_TRIP });
  await setClock(`${getLocalDate(1)}T11:00`);
  const page = await openRidesTab(rider);

  await getButton(page, 'Yes, we rode').click();

  await expect(getButton(page, /^You owe Marisol \$1\.46/)).toBeVisible();
});

test('a no to Did you ride? cancels the ride', async ({ createUser, setClock }) => {
  const driver = await createUser('Marisol');
  await bookRide(driver, await createUser('Jordan'));
  await setClock(`${getLocalDate(1)}T11:00`);
  const page = await openRidesTab(driver);
  await getButton(page, /^Did you ride\?/).click();

  await getButton(page, 'No').click();
  await pressAlertButton(page, 'We didn’t ride');

  await expect(getHeading(page, 'Ride cancelled')).toBeVisible();
});

test('only the day without a ride back is flagged', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await bookRide(driver, rider, { request: { rideDates: [getLocalDate(1), getLocalDate(2)] } });
  await bookRide(driver, rider, { trip: RETURN_TRIP, request: { meetTime: '17:10' } });

  const page = await openRidesTab(rider);

  await expect(getButton(page, /M · Marisol To /)).toHaveText([
    /To Santa Monica$/,
    /To Highland Park$/,
    /To Santa MonicaNo ride back$/,
  ]);
});

test('Find a ride back lists the drivers of the trip back', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await bookRide(await createUser('Marisol'), rider);
  await postTrip(rider, 'rider', RETURN_TRIP);
  await postTrip(await createUser('Daniel'), 'driver', RETURN_TRIP);
  const page = await openRidesTab(rider);

  await getButton(page, 'Find a ride back').click();

  await expect(getButton(page, /seats free/)).toHaveText([/Daniel/]);
});

test('one tap asks for the same ride next week, which still needs a yes', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await bookRide(driver, rider);
  const page = await openRidesTab(rider);

  await getButton(page, /^Ask for the same next week/).click();

  await expect(getVisibleText(page, 'Sent. We’ll tell you when Marisol answers.')).toBeVisible();
  const { items } = await driver.api.get<{ items: object[] }>('/requests?direction=incoming');
  expect(items).toContainEqual(
    expect.objectContaining({
      status: 'pending',
      rideDates: [getLocalDate(8)],
      meetLabel: 'York Blvd & Avenue 50',
      meetTime: '07:10',
    }),
  );
});

test('the shared plan names the driver, corner, time, car and plate', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await bookRide(await createUser('Marisol', { profile: CAR }), rider);
  const page = await openNextRide(rider);

  await getButton(page, 'Share the plan').click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'I meet Marisol at York Blvd & Avenue 50 at 7:10 AM Car: Silver Honda CR-V License plate 8ABC123',
  );
});

test('the driver opens the corner in the navigation app', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  await bookRide(driver, await createUser('Jordan'));
  const page = await openNextRide(driver);

  await getButton(page, 'Directions to the corner').click();

  await expect(page.getByRole('alertdialog')).toContainText('34.1213, -118.2065');
});
