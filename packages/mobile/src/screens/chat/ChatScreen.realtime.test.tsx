import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildErrorBody,
  buildMessage,
  buildPage,
  buildRideDetail,
  flushRequests,
  getRequestBodies,
  http,
} from '../../../test';
import { buildOwnMessage, mockChat } from '../../../test/chat';
import {
  advanceTime,
  connectSocket,
  countRequests,
  emitFrames,
  getSocket,
  renderAppWithRuntime,
  setAppState,
} from '../../../test/runtime';
import { navigationRef } from '../../navigation/navigationRef';
import type { MessageSendFrame } from '../../services/api';

const NEW_MESSAGE = buildMessage({ id: 'message-2', sequence: 2, body: 'Almost there' });

async function openChat() {
  mockChat();
  await renderAppWithRuntime();
  await connectSocket();
  act(() => navigationRef.navigate('Chat', { requestId: 'request-1' }));
  await flushRequests();
  http.resetHistory();
}

/** Returns the frame that the app sent. */
async function sendQuickReply() {
  fireEvent.press(screen.getByRole('button', { name: 'Thanks!' }));
  await flushRequests();
  return getSocket().sentFrames.at(-1) as MessageSendFrame;
}

it('shows a repeated message event once', async () => {
  await openChat();
  await emitFrames(
    { type: 'message', message: NEW_MESSAGE },
    { type: 'message', message: NEW_MESSAGE },
  );
  expect(screen.getAllByText('Almost there')).toHaveLength(1);
});

it("shows the thread before any response when it is opened from the ride's screen", async () => {
  mockChat({}, [NEW_MESSAGE]);
  http.onGet('/rides/ride-1').reply(200, buildRideDetail());
  await renderAppWithRuntime();
  act(() => navigationRef.navigate('Ride', { rideId: 'ride-1' }));
  await flushRequests();
  http.reset();
  http.onAny().reply(() => new Promise(() => {}));
  fireEvent.press(screen.getByRole('button', { name: /^Message / }));
  await flushRequests();
  expect(screen.getByText('Almost there')).toBeOnTheScreen();
});

it('shows a new message without waiting for a pending refetch', async () => {
  await openChat();
  http.onGet('/messages').reply(() => new Promise(() => {}));
  await setAppState('active');
  await emitFrames({ type: 'message', message: NEW_MESSAGE });
  expect(screen.getByText('Almost there')).toBeOnTheScreen();
});

it('keeps a message that arrives while an older response is in flight', async () => {
  await openChat();
  http
    .onGet('/messages')
    .reply(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve([200, buildPage([buildMessage()])]), 1_000),
        ),
    );
  await setAppState('active');
  await emitFrames({ type: 'message', message: NEW_MESSAGE });
  await advanceTime(1_000);
  expect(countRequests('/messages')).toBe(1);
  expect(screen.getByText('Almost there')).toBeOnTheScreen();
});

it('sends over the socket without a REST request', async () => {
  await openChat();
  const frame = await sendQuickReply();
  await emitFrames({ type: 'message', message: buildOwnMessage(frame) });
  await advanceTime(5_000);
  expect(screen.getAllByLabelText('You: Thanks!')).toHaveLength(1);
  expect(getRequestBodies('post', '/messages')).toEqual([]);
});

it('repeats a send over REST when the socket does not confirm it', async () => {
  await openChat();
  const { id } = await sendQuickReply();
  await advanceTime(4_000);
  expect(getRequestBodies('post', '/messages')).toEqual([
    { id, requestId: 'request-1', body: 'Thanks!' },
  ]);
});

it('marks a message as failed on an error frame', async () => {
  await openChat();
  const { id } = await sendQuickReply();
  await emitFrames({
    type: 'error',
    messageId: id,
    error: buildErrorBody({ message: 'This chat is closed.' }),
  });
  expect(screen.getByText('Not sent. This chat is closed.')).toBeOnTheScreen();
});

it('does not poll while the socket is connected', async () => {
  await openChat();
  await advanceTime(31_000);
  expect(countRequests('/messages')).toBe(0);
});

it('polls every 15 s while the socket is down', async () => {
  await openChat();
  act(() => getSocket().emitClose());
  await advanceTime(31_000);
  expect(countRequests('/messages')).toBe(2);
});

it('does not mark a message as read in the background', async () => {
  await openChat();
  await setAppState('background');
  await emitFrames({ type: 'message', message: NEW_MESSAGE });
  expect(getRequestBodies('post', '/chats/request-1/read')).toEqual([]);
});

it('keeps a closed chat cached across a resume', async () => {
  await openChat();
  act(() => navigationRef.goBack());
  await flushRequests();
  http.onGet('/messages').networkError();
  http.onGet('/chats/request-1').networkError();
  await setAppState('active');
  act(() => navigationRef.navigate('Chat', { requestId: 'request-1' }));
  await flushRequests();
  expect(screen.getByText('On my way, see you soon')).toBeOnTheScreen();
});
