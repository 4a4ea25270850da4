import { fireEvent, screen } from '@testing-library/react-native';

import { flushRequests, getRequestBodies, http, renderScreen } from '../../../test';
import { mockChat } from '../../../test/chat';
import { QuickReplies } from './QuickReplies';

const renderReplies = () => renderScreen(() => <QuickReplies requestId="request-1" role="rider" />);

async function pressReply() {
  fireEvent.press(screen.getByRole('button', { name: 'I’m at the corner' }));
  await flushRequests();
}

it('confirms a sent reply with a toast', async () => {
  mockChat();
  await renderReplies();
  await pressReply();
  expect(screen.getByText('Sent: “I’m at the corner”')).toBeOnTheScreen();
});

it('reuses the message ID when a failed reply is pressed again', async () => {
  http.onPost('/messages').networkError();
  await renderReplies();
  await pressReply();
  await pressReply();
  const [firstAttempt, secondAttempt] = getRequestBodies('post', '/messages');
  expect(secondAttempt).toEqual({ ...firstAttempt, body: 'I’m at the corner' });
});
