import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBadges,
  buildChat,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { mockChat } from '../../../test/chat';
import { api } from '../../services/api';
import type { AppStore } from '../../store';
import { ChatScreen } from './ChatScreen';

function renderChat() {
  mockChat();
  return renderScreen(ChatScreen, { params: { requestId: 'request-1' } });
}

async function replaceRequest(store: AppStore) {
  const chat = buildChat({ requestId: 'request-2' });
  http.onGet('/chats/request-1').reply(200, chat);
  http.onGet('/chats/request-2').reply(200, chat);
  http.onPost('/chats/request-2/read').reply(200, buildBadges());
  act(() => void store.dispatch(api.util.invalidateTags(['Chats'])));
  await flushRequests();
}

describe('a chat whose request is replaced', () => {
  it('continues under the new request ID', async () => {
    const { store } = await renderChat();

    await replaceRequest(store);

    expect(getCurrentRoute()?.params).toEqual({ requestId: 'request-2' });
  });

  it('keeps the draft', async () => {
    const { store } = await renderChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'See you at');

    await replaceRequest(store);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at');
  });

  it('keeps a failed message', async () => {
    const { store } = await renderChat();
    http.onPost('/messages').networkError();
    fireEvent.press(screen.getByRole('button', { name: 'I’m at the corner' }));
    await flushRequests();

    await replaceRequest(store);

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});
