// Mocks the chat routes for "request-1".

import type { Chat, Message } from '../src/services/api';
import { buildBadges, buildChat, buildMessage, buildPage } from './factories';
import { http } from './http';

/** `messages` is ordered newest first. */
export function mockChat(overrides: Partial<Chat> = {}, messages: Message[] = [buildMessage()]) {
  http.onGet('/chats/request-1').reply(200, buildChat(overrides));
  http.onGet('/messages').reply(200, buildPage(messages));
  http.onPost('/chats/request-1/read').reply(200, buildBadges());
  http.onPost('/messages').reply(({ data }) => [201, buildOwnMessage(JSON.parse(data))]);
}

export function buildOwnMessage({ id, body }: Pick<Message, 'id' | 'body'>) {
  return buildMessage({
    id,
    body,
    sequence: 9,
    senderId: 'user-jordan',
    sentAt: '2027-01-11T15:04:00Z',
  });
}
