import type { Page } from '@playwright/test';

import type { RideRequestPage } from '../packages/mobile/src/services/api/generated';
import { postTrip } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { openConnectedApp } from './support/notifications';
import { choosePlace, dragMap } from './support/places';

async function openDestinationSearch(user: User): Promise<Page> {
  const page = await user.openApp();
  await getButton(page, 'Post trip').click();
  await getButton(page, /^To\b/).click();
  return page;
}

test('a typed corner fills the field after it is confirmed on the map', async ({ createUser }) => {
  const page = await openDestinationSearch(await createUser('Jordan'));

  await choosePlace(page, 'esquina de Vermont con Slauson', /Corner · Approximate/);

  await expect(getButton(page, /^To.*Vermont Ave & Slauson Ave/)).toBeVisible();
});

test('an approximate address keeps its label when its pin is corrected', async ({ createUser }) => {
  const page = await openDestinationSearch(await createUser('Jordan', { hasBasemap: true }));
  await page.getByRole('searchbox').fill('200 n. spring st #4, LA 90012');
  await getButton(page, /^200 N Spring St/)
    .first()
    .click();

  const reverseGeocodeResponse = page.waitForResponse('**/geocode/reverse?*');
  await dragMap(page, 40, 30);
  await reverseGeocodeResponse;
  await getButton(page, 'Use this place').click();

  await expect(getButton(page, /^To.*200 N Spring St/)).toBeVisible();
});

test('a ZIP code asks for a pin', async ({ createUser }) => {
  const page = await openDestinationSearch(await createUser('Jordan'));

  await page.getByRole('searchbox').fill('90042');
  await getButton(page, /ZIP code · Needs a pin/).click();

  await expect(
    getVisibleText(page, 'Move the map to put the pin on the exact spot.'),
  ).toBeVisible();
});

test('the pin picker names the nearest corner and the area as the map moves', async ({
  createUser,
}) => {
  const page = await openDestinationSearch(await createUser('Jordan', { hasBasemap: true }));
  await page.getByRole('searchbox').fill('York and Figueroa');
  await getButton(page, /^York Blvd & Figueroa St/).click();

  await dragMap(page, 80, 40);

  await expect(getVisibleText(page, /^Near .*Figueroa St/)).toBeVisible();
  await expect(getVisibleText(page, /^Highland Park$/)).toBeVisible();
});

test('a city outside the county is not available', async ({ createUser }) => {
  const page = await openDestinationSearch(await createUser('Jordan'));

  await page.getByRole('searchbox').fill('Thousand Oaks');

  await expect(getVisibleText(page, 'Not available here yet')).toBeVisible();
});

test('Home fills the field with one tap', async ({ createUser }) => {
  const page = await openDestinationSearch(await createUser('Jordan'));

  await getButton(page, /^Home/).click();

  await expect(getButton(page, /^To.*5420 York Blvd/)).toBeVisible();
});

test('a recent place is offered after a restart', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const page = await openDestinationSearch(user);
  await choosePlace(page, 'UCLA', /UCLA/);

  await openDestinationSearch(user);
  await getButton(page, /UCLA/).click();

  await expect(getButton(page, /^To.*UCLA/)).toBeVisible();
});

test('a search that was typed offline runs on reconnect', async ({ createUser }) => {
  const user = await createUser('Jordan');
  const page = await openDestinationSearch(user);
  await user.setOffline(true);
  await page.getByRole('searchbox').fill('York and Figueroa');
  await expect(getHeading(page, 'You’re offline')).toBeVisible();

  await user.setOffline(false);

  await expect(getButton(page, /^York Blvd & Figueroa St/)).toBeVisible();
});

test('an address typed for a meeting corner never reaches the other person', async ({
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan', { hasBasemap: true });
  await postTrip(driver, 'driver');
  await postTrip(rider, 'rider');
  const page = await openConnectedApp(rider);
  await getButton(page, /Marisol.*Driving/).click();
  await getButton(page, /^Request to ride/).click();
  await getButton(page, 'Search for a corner').click();

  await page.getByRole('searchbox').fill('5420 York Blvd');
  await getButton(page, /^5420 York Blvd.*Needs a pin/).click();
  await dragMap(page, 40, 30);
  await getButton(page, 'Use this corner').click();
  await getButton(page, /^Send request/).click();

  const listRequests = () => driver.api.get<RideRequestPage>('/requests');
  await expect.poll(listRequests).toMatchObject({ items: [{ status: 'pending' }] });
  expect(JSON.stringify(await listRequests())).not.toContain('5420 York');
});
