import type { MessagePage } from '../packages/mobile/src/services/api/generated';
import { bookRide } from './support/arrange';
import { getComposer, getMessageBubble, openChat, postMessage, sendMessage } from './support/chat';
import { test as base, expect, type User } from './support/fixtures';
import { openConnectedApp } from './support/notifications';

const test = base.extend<{ booking: { driver: User; rider: User; requestId: string } }>({
  booking: async ({ createUser }, use) => {
    const driver = await createUser('Marisol');
    const rider = await createUser('Jordan');
    const { rideRequest } = await bookRide(driver, rider, {
      request: { note: 'I’m always early.' },
    });
    await use({ driver, rider, requestId: rideRequest.id });
  },
});

const blockSocket = (user: User) => user.page.routeWebSocket('**/api/ws', socket => socket.close());

test('two neighbors see each other’s messages live', async ({ booking: { driver, rider } }) => {
  await openChat(await openConnectedApp(driver), 'Jordan');
  await openChat(await openConnectedApp(rider), 'Marisol');

  await sendMessage(driver.page, 'By the bakery 🥐');
  await expect(getMessageBubble(rider.page, 'Marisol: By the bakery 🥐')).toBeInViewport();
  await rider.page.getByRole('button', { name: 'I’m at the corner' }).click();
  await expect(getMessageBubble(driver.page, 'Jordan: I’m at the corner')).toBeInViewport();
});

test('an unread badge stays until the chat is read', async ({ booking }) => {
  const { driver, rider, requestId } = booking;
  const page = await openConnectedApp(rider);
  await postMessage(driver, requestId, 'Good morning');
  await expect(page.getByRole('tab', { name: 'Rides, 1 new' })).toBeVisible();

  await openChat(page, 'Marisol');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Rides', exact: true })).toBeVisible();
});

test('Retry after a lost response gives one message', async ({ booking: { rider, requestId } }) => {
  await blockSocket(rider);
  const page = await rider.openApp();
  await openChat(page, 'Marisol');
  rider.allowFailedRequest(/\/messages/);
  await page.route('**/api/messages', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await sendMessage(page, 'Green backpack');
  const retryResponse = page.waitForResponse('**/api/messages');
  await page.getByRole('button', { name: 'Retry' }).click();
  await retryResponse;

  await expect(page.getByText(/Not sent|Sending/)).toBeHidden();
  await expect(getMessageBubble(page, 'You: Green backpack')).toHaveCount(1);
  const { items } = await rider.api.get<MessagePage>(`/messages?requestId=${requestId}`);
  expect(items).toHaveLength(1);
});

test('polling delivers a message while the socket is down', async ({ booking }) => {
  const { driver, rider, requestId } = booking;
  await blockSocket(rider);
  await rider.page.clock.install();
  const page = await rider.openApp();
  await openChat(page, 'Marisol');
  await expect(getMessageBubble(page, 'You: I’m always early.')).toBeVisible();

  await postMessage(driver, requestId, 'Leaving now');
  await page.clock.fastForward(15_000);

  await expect(getMessageBubble(page, 'Marisol: Leaving now')).toBeVisible();
});

test('a message sent while the recipient was offline appears on reconnection', async ({
  booking,
}) => {
  const { driver, rider, requestId } = booking;
  await openChat(await openConnectedApp(rider), 'Marisol');

  await rider.setOffline(true);
  await postMessage(driver, requestId, 'Are you there?');
  await rider.setOffline(false);

  await expect(getMessageBubble(rider.page, 'Marisol: Are you there?')).toHaveCount(1);
});

test('a draft is kept after leaving the chat', async ({ booking: { rider } }) => {
  const page = await openConnectedApp(rider);
  await openChat(page, 'Marisol');
  await getComposer(page).fill('Could we meet at');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Message Marisol' }).click();

  await expect(getComposer(page)).toHaveValue('Could we meet at');
});

test('scrolling up loads the history back to the request’s note', async ({ booking }) => {
  const { driver, rider, requestId } = booking;
  for (let index = 1; index <= 55; index++) {
    await postMessage(driver, requestId, `Message ${index}`);
  }
  const page = await openConnectedApp(rider);
  await openChat(page, 'Marisol');
  await getMessageBubble(page, 'Marisol: Message 55').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessageBubble(page, 'You: I’m always early.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the latest message stays in view when the keyboard takes its space', async ({ booking }) => {
  const { driver, rider, requestId } = booking;
  for (let index = 1; index <= 20; index++) {
    await postMessage(driver, requestId, `Message ${index}`);
  }
  const page = await openConnectedApp(rider);
  await openChat(page, 'Marisol');
  await expect(getMessageBubble(page, 'Marisol: Message 20')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getComposer(page)).toBeInViewport();
  await expect(getMessageBubble(page, 'Marisol: Message 20')).toBeInViewport();
});

test('an open chat closes when the neighbor deletes their account', async ({ booking }) => {
  const { driver, rider, requestId } = booking;
  await postMessage(driver, requestId, 'Good morning');
  const page = await openConnectedApp(rider);
  await openChat(page, 'Marisol');

  await driver.api.delete('/me');

  await expect(page.getByRole('heading', { name: 'Former member' })).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await expect(page.getByRole('article', { name: 'Good morning' })).toBeHidden();
});
