import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildChatEvent,
  buildErrorBody,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { mockChat } from '../../../test/chat';
import { endSession, selectDraft } from '../../store';
import { ChatScreen } from './ChatScreen';

const renderChat = (options = {}) =>
  renderScreen(ChatScreen, {
    params: { requestId: 'request-1' },
    routeNames: ['Ride'],
    ...options,
  });
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const enterDraft = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function sendText(text: string) {
  enterDraft(text);
  fireEvent.press(getSendButton());
  await flushRequests();
}

beforeEach(() => mockChat());

describe('thread', () => {
  it('shows the request’s note as its sender’s message', async () => {
    mockChat({ events: [buildChatEvent({ kind: 'request_note', actor: 'me', note: 'Hi!' })] });
    await renderChat();
    expect(screen.getByLabelText('You: Hi!')).toBeOnTheScreen();
  });

  it.each([
    {
      event: buildChatEvent({
        kind: 'request_accepted',
        rideDates: ['2027-01-11', '2027-01-12', '2027-01-14'],
      }),
      text: 'Marisol said yes to Mon, Tue and Thu',
    },
    {
      event: buildChatEvent({
        kind: 'request_accepted',
        rideDates: ['2027-01-11', '2027-01-18', '2027-01-25'],
      }),
      text: 'Marisol said yes to 3 days',
    },
    {
      event: buildChatEvent({ kind: 'request_countered' }),
      text: 'Marisol suggested another corner or time',
    },
    { event: buildChatEvent({ kind: 'ride_started' }), text: 'Marisol set off at 7:01 AM' },
    {
      event: buildChatEvent({ kind: 'ride_cancelled', actor: null }),
      text: 'Cancelled: Mon, Jan 11',
    },
    {
      event: buildChatEvent({ kind: 'ride_settled', actor: 'me', amount: '1.46' }),
      text: 'You marked $1.46 settled for Mon, Jan 11',
    },
    {
      event: buildChatEvent({
        kind: 'ride_settled',
        amount: '4.38',
        rideDates: ['2027-01-04', '2027-01-05', '2027-01-11'],
      }),
      text: 'Marisol marked $4.38 settled for Mon 4, Tue 5 and Mon 11',
    },
    {
      event: buildChatEvent({ kind: 'ride_confirmed', rideDates: ['2027-01-08'] }),
      text: 'Ride confirmed: Fri, Jan 8',
    },
    {
      event: buildChatEvent({ kind: 'ride_ended', rideDates: ['2027-01-12'] }),
      text: 'Ride ended at 7:01 AM (ride for Tue, Jan 12)',
    },
  ])('describes an event as "$text"', async ({ event, text }) => {
    mockChat({ events: [event] });
    await renderChat();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the ride from the corner card', async () => {
    const { user } = await renderChat();
    await user.press(screen.getByText('York Blvd & Avenue 50'));
    expect(getCurrentRoute()).toMatchObject({ name: 'Ride', params: { rideId: 'ride-1' } });
  });

  it('offers Block and Report in the menu', async () => {
    const { user } = await renderChat();
    await user.press(screen.getByRole('button', { name: 'More options' }));
    expect(screen.getAllByText(/^(Block|Report) Marisol$/)).toHaveLength(2);
  });

  it('marks the latest incoming message as read', async () => {
    await renderChat();
    expect(getRequestBodies('post', '/chats/request-1/read')).toEqual([{ sequence: 1 }]);
  });
});

describe('states', () => {
  it('invites a first message in an empty chat', async () => {
    mockChat({}, []);
    await renderChat();
    expect(screen.getByText('Say hi to Marisol')).toBeOnTheScreen();
  });

  it('has no composer when read-only', async () => {
    mockChat({ isReadOnly: true });
    await renderChat();
    expect(screen.getByText(/This chat is closed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('names a deleted neighbor "Former member"', async () => {
    mockChat({ isReadOnly: true, neighbor: null }, []);
    await renderChat();
    expect(screen.getByRole('heading', { name: 'Former member' })).toBeOnTheScreen();
  });

  it('shows the not-found state for a 404 response', async () => {
    http.onGet('/chats/request-1').reply(404);
    await renderChat();
    expect(screen.getByText('This chat is no longer here')).toBeOnTheScreen();
  });

  it('loads the messages on Retry after an error', async () => {
    http.onGet('/messages').reply(500);
    const { user } = await renderChat();
    mockChat();
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();
    expect(screen.getByText('On my way, see you soon')).toBeOnTheScreen();
  });

  it('disables sending while offline', async () => {
    const { platform } = await renderChat();
    enterDraft('Hello');
    act(() => platform.setIsOnline(false));
    expect(getSendButton()).toBeDisabled();
  });

  it('disables the quick replies while offline', async () => {
    await renderChat({ isOnline: false });
    expect(screen.getByRole('button', { name: 'I’m at the corner' })).toBeDisabled();
  });
});

describe('composer', () => {
  it.each([
    { name: 'whitespace', text: ' \n ', isDisabled: true },
    { name: '1,000 emoji', text: '🚗'.repeat(1000), isDisabled: false },
    { name: '1,000 decomposed letters', text: 'e\u0301'.repeat(1000), isDisabled: false },
    { name: '1,001 letters', text: 'a'.repeat(1001), isDisabled: true },
  ])('sets Send to disabled=$isDisabled for $name', async ({ text, isDisabled }) => {
    await renderChat();
    enterDraft(text);
    expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
  });

  it('shows a message before the server has answered', async () => {
    http.onPost('/messages').reply(() => new Promise(() => {}));
    await renderChat();
    await sendText(' Hello ');
    expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('reuses the message ID on Retry', async () => {
    http.onPost('/messages').networkError();
    const { user } = await renderChat();
    await sendText('Hello');
    mockChat();
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();
    const [firstAttempt, secondAttempt] = getRequestBodies('post', '/messages');
    expect(secondAttempt).toEqual(firstAttempt);
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  it('shows the server’s refusal below the message', async () => {
    http.onPost('/messages').reply(429, buildErrorBody({ message: 'Wait a minute.' }));
    await renderChat();
    await sendText('Hello');
    expect(screen.getByText('Not sent. Wait a minute.')).toBeOnTheScreen();
  });

  it('restores a draft after a restart', async () => {
    const { platform } = await renderChat();
    enterDraft('See you at');
    await flushRequests();
    screen.unmount();
    await renderChat({ platform });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at');
  });

  it('restores a message that was in flight as failed after a restart', async () => {
    http.onPost('/messages').reply(() => new Promise(() => {}));
    const { platform } = await renderChat();
    await sendText('Hello');
    screen.unmount();
    await renderChat({ platform });
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('discards the draft on sign-out', async () => {
    const { store } = await renderChat();
    enterDraft('See you at');
    screen.unmount();
    store.dispatch(endSession());
    expect(selectDraft(store.getState(), 'request-1')).toBe('');
  });
});
