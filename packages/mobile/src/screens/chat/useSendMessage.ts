import { v4 as generateUuid } from 'uuid';

import { sendMessage, type SendResult } from '../../services/realtime';
import { selectOutbox, useAppStore } from '../../store';

/** Returns a function that sends `body` as a new message. */
export function useSendMessage(requestId: string): (body: string) => Promise<SendResult> {
  const { dispatch } = useAppStore();
  return body => dispatch(sendMessage({ id: generateUuid(), requestId, body }));
}

/** Like useSendMessage, but repeating a reply that is still in the outbox retries that message. */
export function useSendQuickReply(requestId: string): (body: string) => Promise<SendResult> {
  const { dispatch, getState } = useAppStore();
  const sendNewMessage = useSendMessage(requestId);
  return body => {
    const unsentReply = selectOutbox(getState()).find(
      message => message.requestId === requestId && message.body === body,
    );
    return unsentReply ? dispatch(sendMessage(unsentReply)) : sendNewMessage(body);
  };
}
