import { bookRide, getLocalDate } from './support/arrange';
import { expect, test } from './support/fixtures';
import { choosePlace } from './support/places';
import { pickDate, pickTime, pressAlertButton } from './support/systemUi';
import { fillTripForm, listTrips, openMyTrip } from './support/trips';

test('a posted trip is listed under My trips', async ({ createUser }) => {
  const page = await (await createUser('Marisol')).openApp();
  await fillTripForm(page);
  await page.getByRole('button', { name: /^From: / }).click();
  await choosePlace(page, 'York and Figueroa', /York Blvd/);
  await page.getByRole('radio', { name: 'I drive' }).click();
  await page.getByRole('button', { name: 'Seats to share: fewer' }).click();

  await page.getByRole('button', { name: 'Post trip' }).click();

  await page.getByRole('tab', { name: 'My trips' }).click();
  await expect(page.getByRole('button', { name: /^7:00–7:30 AM/ })).toHaveText(
    /Open.*Highland Park.*Santa Monica.*Driving · 2 seats/,
  );
});

test('the form shows the estimated distance and cost', async ({ createUser }) => {
  const page = await (await createUser('Marisol')).openApp();

  await fillTripForm(page);

  await expect(page.getByText(/About 2\d(\.\d)? mi · \$6\.\d\d in gas and wear/)).toBeVisible();
});

test('acceptance: an origin outside the county cannot be selected', async ({ createUser }) => {
  const page = await (await createUser('Jordan')).openApp();
  await page.getByRole('button', { name: 'Post trip' }).click();
  await page.getByRole('button', { name: /^From: / }).click();

  await page.getByRole('searchbox').fill('Irvine, CA 92618');

  await expect(page.getByText('Not available here yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /Irvine/ })).toBeHidden();
});

test('acceptance: an origin outside the county blocks the save', async ({ createUser }) => {
  const user = await createUser('Jordan');
  user.allowFailedRequest(/422.*\/trips/);
  const page = await user.openApp();
  await fillTripForm(page);
  // The place picker offers no such origin, so the request is changed to one in Anaheim.
  await page.route('**/api/trips', route => {
    const body = route.request().postDataJSON();
    return route.continue(
      body ? { postData: { ...body, originLat: 33.836, originLng: -117.914 } } : {},
    );
  });

  await page.getByRole('button', { name: 'Post trip' }).click();

  await expect(page.getByRole('alert').first()).toContainText('Not available here yet');
  expect(await listTrips(user)).toEqual([]);
});

test('a single date can have a window across midnight', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const page = await user.openApp();
  await fillTripForm(page);
  await page.getByRole('button', { name: /^Earliest/ }).click();
  await pickTime(page, '23:45');
  await page.getByRole('radio', { name: 'One date' }).click();
  await page.getByRole('button', { name: /^Date/ }).click();
  await pickDate(page, getLocalDate(3));

  await page.getByRole('button', { name: 'Post trip' }).click();

  await expect(page.getByText('Trip posted')).toBeVisible();
  expect(await listTrips(user)).toMatchObject([
    { date: getLocalDate(3), windowStart: '23:45', windowEnd: '00:15' },
  ]);
});

test('a window that is too short can be corrected and posted', async ({ createUser }) => {
  const user = await createUser('Jordan');
  user.allowFailedRequest(/422.*\/trips/);
  const page = await user.openApp();
  await fillTripForm(page);
  await page.getByRole('button', { name: /^Latest/ }).click();
  await pickTime(page, '07:05');
  await page.getByRole('button', { name: 'Post trip' }).click();
  await expect(page.getByRole('alert').first()).toContainText('Leave 15 minutes to 2 hours');

  await page.getByRole('button', { name: 'Latest: 7:05 AM' }).click();
  await pickTime(page, '07:15');
  await page.getByRole('button', { name: 'Post trip' }).click();

  await expect(page.getByText('Trip posted')).toBeVisible();
});

test('the return trip of a night shift is posted for the next day', async ({ createUser }) => {
  const user = await createUser('Rosario');
  const page = await user.openApp();
  await fillTripForm(page);
  await page.getByRole('button', { name: /^Earliest/ }).click();
  await pickTime(page, '21:30');
  await page.getByRole('switch', { name: 'Add the trip back' }).click();
  await page.getByRole('button', { name: 'Earliest: 7:30 AM' }).click();
  await pickTime(page, '06:30');

  await page.getByRole('button', { name: 'Post trip' }).click();

  await expect(page.getByText('Both trips posted')).toBeVisible();
  expect(await listTrips(user)).toMatchObject([
    { originArea: 'Santa Monica', windowStart: '06:30', days: [2, 3, 4, 5, 6] },
    { originArea: 'Highland Park', windowStart: '21:30', days: [1, 2, 3, 4, 5] },
  ]);
});

test('a failed save keeps the input, and Retry creates one trip', async ({ createUser }) => {
  const user = await createUser('Jordan');
  user.allowFailedRequest(/ERR_FAILED.*\/trips/);
  const page = await user.openApp();
  await fillTripForm(page);
  // The server commits the trip, but its response is lost.
  await page.route(
    '**/api/trips',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Post trip' }).click();
  await expect(page.getByRole('alert')).toContainText('We can’t reach Esquina');
  await expect(page.getByRole('button', { name: /^To: .*Colorado Ave/ })).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Trip posted')).toBeVisible();
  expect(await listTrips(user)).toHaveLength(1);
});

test('a trip with a ride can change its days but not its role', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  await bookRide(driver, await createUser('Jordan'));
  const page = await driver.openApp();
  await openMyTrip(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('radio', { name: 'I need a ride' })).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await listTrips(driver)).toMatchObject([{ days: [1, 2, 3, 4, 5, 6] }]);
});

test('closing a half-filled form asks first', async ({ createUser }) => {
  const page = await (await createUser('Jordan')).openApp();
  await fillTripForm(page);

  await page.getByRole('button', { name: 'Close' }).click();
  await pressAlertButton(page, 'Keep editing');

  await expect(page.getByRole('button', { name: /^To: .*Colorado Ave/ })).toBeVisible();
});

test('the sheet keeps its height while the form covers it', async ({ createUser }) => {
  const page = await (await createUser('Jordan')).openApp();
  await fillTripForm(page);

  await page.getByRole('button', { name: 'Post trip' }).click();

  await expect(page.getByRole('button', { name: 'Invite a neighbor' })).toBeInViewport();
});
