import type {
  NotificationPrefs,
  PushNotification,
} from '../packages/mobile/src/services/api/generated';
import { bookRide, getLocalDate, postTrip, sendRequest } from './support/arrange';
import { getMessageBubble, openChat, postMessage, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { openConnectedApp } from './support/notifications';
import { getNotificationBanner, openNotificationTray } from './support/systemUi';

test('acceptance: a message notifies a recipient whose app is closed', async ({
  api,
  createUser,
}) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await bookRide(driver, rider);
  const page = await openConnectedApp(driver);
  await openChat(page, 'Jordan');

  await sendMessage(page, 'On my way');

  await expect
    .poll(() => api.get<{ payload: PushNotification }[]>(`/dev/pushes?email=${rider.email}`))
    .toContainEqual(
      expect.objectContaining({
        type: 'message',
        payload: expect.objectContaining({
          title: 'Marisol sent you a message',
          body: 'On my way',
        }),
      }),
    );
});

test('a tap on the banner opens its subject', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { rideRequest } = await bookRide(driver, rider);
  const page = await openConnectedApp(rider);

  await postMessage(driver, rideRequest.id, 'Good morning');
  await getNotificationBanner(page).getByText('Marisol sent you a message').click();

  await expect(getMessageBubble(page, 'Marisol: Good morning')).toBeVisible();
});

test('a tap on a system notification opens its subject', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { ride } = await bookRide(driver, rider);
  const page = await openConnectedApp(rider);
  await rider.setAppState('background');

  await driver.api.post(`/rides/${ride.id}/start`);
  const tray = await openNotificationTray(page);
  await tray.getByRole('button', { name: 'Marisol set off' }).click();
  await rider.setAppState('active');

  await expect(page.getByRole('button', { name: 'Message Marisol' })).toBeVisible();
});

test('several new matches make one alert', async ({ createUser }) => {
  for (const firstName of ['Marisol', 'Daniel', 'Priya']) {
    await postTrip(await createUser(firstName), 'driver');
  }
  const rider = await createUser('Jordan');
  const page = await openConnectedApp(rider);
  await rider.setAppState('background');

  await postTrip(rider, 'rider');

  const tray = await openNotificationTray(page);
  await expect(tray.getByRole('button')).toHaveText([/^3 new trips are going your way/]);
});

test('a muted type shows no alert but stays in the lists', async ({ createUser }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const prefs = await driver.api.get<NotificationPrefs>('/prefs');
  await driver.api.put('/prefs', { ...prefs, match: false, request: false });
  const driverTrip = await postTrip(driver, 'driver');
  const page = await openConnectedApp(driver);
  await driver.setAppState('background');

  const rideRequest = await sendRequest(rider, await postTrip(rider, 'rider'), driverTrip);
  // Alerts keep their order, so this one would follow the request's.
  await postMessage(rider, rideRequest.id, 'Hello');

  const tray = await openNotificationTray(page);
  await expect(tray.getByRole('button')).toHaveText([/^Jordan sent you a message/]);
  await driver.setAppState('active');
  await page.getByRole('tab', { name: /^Requests/ }).click();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('a reminder comes 30 minutes before a ride', async ({ createUser, setClock }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  await bookRide(driver, rider);
  await setClock(`${getLocalDate(1)}T06:30`);
  const page = await openConnectedApp(rider);
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: /Next ride/ }).waitFor();

  await page.clock.fastForward('10:00');

  const tray = await openNotificationTray(page);
  await expect(tray.getByRole('button')).toHaveText([/^Your ride with Marisol is coming up/]);
});

test('a cancellation removes the ride’s reminder', async ({ createUser, setClock }) => {
  const driver = await createUser('Marisol');
  const rider = await createUser('Jordan');
  const { ride } = await bookRide(driver, rider);
  await bookRide(await createUser('Daniel'), rider, {
    trip: { windowStart: '17:00', windowEnd: '17:30' },
    request: { meetTime: '17:10' },
  });
  await setClock(`${getLocalDate(1)}T06:30`);
  const page = await openConnectedApp(rider);
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: /Next ride.*Marisol/ }).waitFor();

  await driver.api.post(`/rides/${ride.id}/cancel`);
  await page.getByRole('button', { name: /Next ride.*Daniel/ }).waitFor();
  await page.clock.fastForward('10:15:00');

  const tray = await openNotificationTray(page);
  await expect(tray.getByRole('button')).toHaveText([/^Your ride with Daniel is coming up/]);
});
