import type { Page } from '@playwright/test';

import type {
  RidePage,
  RideRequestPage,
  Trip,
} from '../packages/mobile/src/services/api/generated';
import { getLocalDate, getNextWeekDate, postTrip, sendRequest } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getButton } from './support/locators';
import { openConnectedApp } from './support/notifications';
import { choosePlace } from './support/places';
import { getNotificationBanner, pressAlertButton } from './support/systemUi';

async function openRequests(user: User): Promise<Page> {
  const page = await openConnectedApp(user);
  await page.getByRole('tab', { name: /^Requests/ }).click();
  return page;
}

async function listRideDates(user: User): Promise<string[]> {
  const { items } = await user.api.get<RidePage>('/rides?scope=upcoming');
  return items.map(ride => ride.rideDate);
}

let driver: User;
let rider: User;
let driverTrip: Trip;
let riderTrip: Trip;

test.beforeEach(async ({ createUser }) => {
  driver = await createUser('Marisol');
  rider = await createUser('Jordan');
  driverTrip = await postTrip(driver, 'driver', { seatsTotal: 1 });
  riderTrip = await postTrip(rider, 'rider');
});

test('acceptance: declining a request notifies its sender and creates no ride', async () => {
  await sendRequest(rider, riderTrip, driverTrip);
  const riderPage = await openConnectedApp(rider);
  const driverPage = await openRequests(driver);

  await getButton(driverPage, 'Decline').click();
  await pressAlertButton(driverPage, 'Decline');

  await expect(getNotificationBanner(riderPage)).toContainText('Marisol can’t this time');
  await expect(getButton(driverPage, /Jordan.*Declined/)).toBeVisible();
  expect(await listRideDates(rider)).toEqual([]);
});

test('the notification of a declined request opens it and leads to Outgoing', async () => {
  const { id } = await sendRequest(rider, riderTrip, driverTrip);
  const page = await openConnectedApp(rider);

  await driver.api.post(`/requests/${id}/decline`, {});
  await getNotificationBanner(page).getByText('Marisol can’t this time').click();
  await expect(page.getByText(/^This request was declined/)).toBeVisible();
  await getButton(page, 'See all requests').click();

  await expect(page.getByRole('tab', { name: 'Outgoing', selected: true })).toBeVisible();
  await expect(getButton(page, /Marisol.*Declined/)).toBeVisible();
});

test('the notification of a new request opens it for an answer', async () => {
  const page = await openConnectedApp(driver);

  await sendRequest(rider, riderTrip, driverTrip);
  await getNotificationBanner(page).getByText('Jordan asked to ride with you').click();

  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('a rider asks for three days and the driver accepts two', async ({ setClock }) => {
  await setClock(`${getNextWeekDate(0)}T12:00`);
  const riderPage = await openConnectedApp(rider);
  await getButton(riderPage, /Marisol.*Highland Park/).click();
  await getButton(riderPage, 'Request to ride with Marisol').click();
  await riderPage.getByRole('checkbox', { name: 'Tuesday' }).click();
  await riderPage.getByRole('checkbox', { name: 'Thursday' }).click();
  await getButton(riderPage, 'Send request for 3 days').click();
  await expect(riderPage.getByText('You asked Marisol for a ride')).toBeVisible();

  const driverPage = await openRequests(driver);
  await driverPage.getByRole('checkbox', { name: 'Tuesday' }).click();
  await getButton(driverPage, 'Accept 2 days').click();

  await expect(getButton(driverPage, 'Set off')).toBeVisible();
  expect(await listRideDates(rider)).toEqual([getNextWeekDate(1), getNextWeekDate(4)]);
  await expect(getButton(riderPage, /Marisol.*Not accepted: Tue.*2 of 3 days/s)).toBeVisible();
});

test('a driver offers a seat and the rider accepts', async () => {
  const driverPage = await openConnectedApp(driver);
  await getButton(driverPage, /Jordan.*Highland Park/).click();
  await getButton(driverPage, 'Offer a seat to Jordan').click();
  await expect(driverPage.getByRole('radio', { checked: true })).toBeVisible();
  await getButton(driverPage, /^Send offer for/).click();
  await expect(driverPage.getByText('You offered Jordan a seat')).toBeVisible();

  const riderPage = await openRequests(rider);
  await getButton(riderPage, 'Accept').click();

  await expect(getButton(riderPage, /^Your share/)).toBeVisible();
});

test('a rider replaces an offer with another intersection and time', async () => {
  await sendRequest(driver, driverTrip, riderTrip);
  const page = await openRequests(rider);

  await getButton(page, 'Suggest another corner or time').click();
  await getButton(page, 'Search for a corner').click();
  await choosePlace(page, 'York and Figueroa', /York Blvd/);
  await getButton(page, /^Meet at/).click();
  await getButton(page, '7:25 AM').click();
  await getButton(page, /^Send request for/).click();

  await expect(getButton(page, /^Meet at .*Figueroa St.*, 7:25 AM/)).toBeVisible();
  const { items } = await driver.api.get<RideRequestPage>('/requests');
  expect(items).toMatchObject([
    { direction: 'incoming', status: 'pending' },
    { direction: 'outgoing', status: 'cancelled' },
  ]);
});

test('an open chat continues after a counter-proposal', async () => {
  const offer = await sendRequest(driver, driverTrip, riderTrip);
  const page = await openRequests(driver);
  await page.getByRole('tab', { name: 'Outgoing' }).click();
  await getButton(page, 'Message Jordan').click();
  await getButton(page, 'Works for me').click();
  await expect(page.getByLabel('You: Works for me')).toBeVisible();

  await sendRequest(rider, riderTrip, driverTrip, {
    meetTime: '07:25',
    replacesRequestId: offer.id,
  });

  await expect(page.getByText('Jordan suggested another corner or time')).toBeVisible();
  await expect(getButton(page, /7:25 AM.*Pending/)).toBeVisible();
  await expect(page.getByLabel('You: Works for me')).toBeVisible();
});

test('Trip detail leads to the pending request instead of an offer', async () => {
  await sendRequest(rider, riderTrip, driverTrip, { note: 'I’m always early.' });
  const page = await openConnectedApp(driver);

  await getButton(page, /Jordan.*Highland Park/).click();
  await getButton(page, 'Answer Jordan').click();

  await expect(page.getByText('I’m always early.')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('a cancelled request shows as cancelled on both phones', async () => {
  await sendRequest(rider, riderTrip, driverTrip);
  const driverPage = await openRequests(driver);
  const riderPage = await openRequests(rider);

  await riderPage.getByRole('tab', { name: 'Outgoing' }).click();
  await getButton(riderPage, 'Cancel').click();
  await pressAlertButton(riderPage, 'Cancel request');

  await expect(getButton(riderPage, /Marisol.*Cancelled/)).toBeVisible();
  await expect(getButton(driverPage, /Jordan.*Cancelled/)).toBeVisible();
});

test('a date whose last seat was taken cannot be accepted', async ({ createUser }) => {
  await sendRequest(rider, riderTrip, driverTrip, {
    rideDates: [getLocalDate(1), getLocalDate(2)],
  });
  const otherRider = await createUser('Wei');
  const { id } = await sendRequest(otherRider, await postTrip(otherRider, 'rider'), driverTrip);
  await driver.api.post(`/requests/${id}/accept`, {});

  const page = await openRequests(driver);

  await expect(page.getByText(/^Full that day/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Full$/ })).toBeDisabled();
  await expect(getButton(page, 'Accept 1 day')).toBeEnabled();
});

test('a request expires at the start of the departure window', async ({ setClock }) => {
  await sendRequest(rider, riderTrip, driverTrip);
  const page = await openRequests(driver);
  await expect(getButton(page, 'Accept')).toBeVisible();

  await setClock(`${getLocalDate(1)}T07:00`);

  await expect(getButton(page, /Jordan.*Expired/)).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeHidden();
});
