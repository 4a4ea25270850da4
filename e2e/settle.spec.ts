import { bookRide, getLocalDate } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { addRider, completeRide, openNextRide, openRidesTab, TEN_MILE_TRIP } from './support/rides';
import { getNotificationBanner } from './support/systemUi';

async function completeRides(driver: User, rider: User, dayOffsets: number[]) {
  const request = { rideDates: dayOffsets.map(getLocalDate) };
  const { rideRequest } = await bookRide(driver, rider, { trip: TEN_MILE_TRIP, request });
  for (const ride of rideRequest.rides) await completeRide(driver, ride.id);
}

test('acceptance: 10 mi at 25 mpg and $4.80 is $2.92 in total and $1.46 for the rider', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol', { profile: { mpg: 25 } });
  const rider = await createUser('Jordan');
  await bookRide(driver, rider, { trip: TEN_MILE_TRIP });
  const page = await openNextRide(rider);

  await getButton(page, /^Your share of gas and wear/).click();

  await expect(page.getByText('10 mi at 25 mpg, $4.80 a gallon')).toBeVisible();
  await expect(page.getByText(/^Trip total.*\$2\.92$/)).toBeVisible();
  await expect(page.getByText(/^Your share · .*\$1\.46/)).toBeVisible();
});

test('the driver sees each of two riders’ share, and bears the remainder', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { driverTrip } = await bookRide(driver, rider, { trip: TEN_MILE_TRIP });
  await addRider(driver, driverTrip, await createUser('Ana'));
  const page = await openNextRide(driver);

  await getButton(page, /^Each rider’s share/).click();

  await expect(page.getByText(/You.*\$0\.98.*Ana\$0\.97.*Jordan\$0\.97/)).toBeVisible();
});

test('acceptance: Mark settled notifies the driver and shows the time', async ({
  createUser,
  setClock,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await completeRides(driver, rider, [1]);
  await setClock(`${getLocalDate(1)}T09:30`);
  const driverPage = await openRidesTab(driver);
  const page = await openRidesTab(rider);
  await page.getByRole('tab', { name: 'Past' }).click();
  await getButton(page, /Marisol.*Not settled/).click();

  await getButton(page, 'Mark settled').click();

  await getNotificationBanner(driverPage).getByText('Jordan marked $1.46 settled').click();
  await expect(
    driverPage.getByText(/^Jordan marked this settled on .* at 9:3\d\sAM$/),
  ).toBeVisible();
  await expect(page.getByText(/^You marked this settled on .* at 9:3\d\sAM$/)).toBeVisible();
});

test('neighbors who take turns driving have one net balance', async ({ createUser }) => {
  const marisol = await createUser('Marisol');
  const jordan = await createUser('Jordan');
  await completeRides(marisol, jordan, [1, 2, 3]);
  await completeRides(jordan, marisol, [4]);

  const page = await openRidesTab(jordan);

  await expect(getButton(page, /^You owe Marisol \$2\.92 4 rides/)).toBeVisible();
});

test('one tap settles a balance with one notification', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await completeRides(driver, rider, [1, 2]);
  const page = await openRidesTab(rider);
  await getButton(page, /^You owe Marisol/).click();

  await getButton(page, 'Mark all 2 settled').click();

  await expect(getVisibleText(page, 'You and Marisol are even')).toBeVisible();
  const { items } = await driver.api.get<{ items: { title: string }[] }>('/notifications');
  const titles = items.map(({ title }) => title).filter(title => title.includes('settled'));
  expect(titles).toEqual(['Jordan marked $2.92 settled']);
});

test('Undo restores a settled balance', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await completeRides(await createUser('Marisol'), rider, [1, 2]);
  const page = await openRidesTab(rider);
  await getButton(page, /^You owe Marisol/).click();
  await getButton(page, 'Mark all 2 settled').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Mark all 2 settled')).toBeVisible();
  expect(await rider.api.get('/balances')).toMatchObject({ items: [{ amount: '-2.92' }] });
});

test('Past shows the miles shared and the money saved', async ({ createUser }) => {
  const rider = await createUser('Jordan');
  await completeRides(await createUser('Marisol'), rider, [1, 2, 3]);
  const page = await openRidesTab(rider);

  await page.getByRole('tab', { name: 'Past' }).click();

  await expect(page.getByText('$4.38')).toBeVisible();
  await expect(page.getByText('30 mi shared · 3 rides')).toBeVisible();
});
