// Sends chat messages over the socket or REST, and adds confirmed ones to the query cache.

import {
  addAppListener,
  markMessageFailed,
  markMessageSending,
  receiveFrame,
  removeOutboxMessage,
  selectIsSocketConnected,
  sendFrame,
  type AppDispatch,
  type AppThunk,
} from '../../store';
import {
  api,
  getPagedItems,
  isApiError,
  type ListMessagesApiArg,
  type Message,
  type MessageCreate,
} from '../api';

const MESSAGE_PAGE_SIZE = 50;
const CONFIRMATION_TIMEOUT_MS = 4_000;

/** `errorMessage` is the server's reason for a refusal; a connection failure has none. */
export type SendResult = { message: Message } | { message?: undefined; errorMessage?: string };

/** Returns the argument under which a chat's messages are cached. */
export function getMessagePagesArg(requestId: string): Omit<ListMessagesApiArg, 'cursor'> {
  return { requestId, limit: MESSAGE_PAGE_SIZE };
}

/** Inserts `message` in sequence order unless it is cached already, and removes it from the outbox. */
export function cacheMessage(message: Message): AppThunk<Promise<void>> {
  return async dispatch => {
    const queryArg = getMessagePagesArg(message.requestId);
    const insertMessage = api.util.updateQueryData('listMessagePages', queryArg, data => {
      if (getPagedItems(data).some(({ id }) => id === message.id)) return;
      data.pages[0]?.items.push(message);
      data.pages[0]?.items.sort((left, right) => right.sequence - left.sequence);
    });
    dispatch(insertMessage);
    dispatch(removeOutboxMessage(message.id));
    // A response that is in flight can predate `message`, and overwrites the first insertion.
    await dispatch(api.util.getRunningQueryThunk('listMessagePages', queryArg));
    dispatch(insertMessage);
  };
}

/** Resolves to null when the server neither confirms nor refuses `draft` in time. */
function sendOverSocket(dispatch: AppDispatch, draft: MessageCreate): Promise<SendResult | null> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => finishSend(null), CONFIRMATION_TIMEOUT_MS);
    const removeListener = dispatch(
      addAppListener({
        actionCreator: receiveFrame,
        effect: ({ payload: frame }) => {
          if (frame.type === 'message' && frame.message.id === draft.id) {
            finishSend({ message: frame.message });
          } else if (frame.type === 'error' && frame.messageId === draft.id) {
            finishSend({ errorMessage: frame.error.message });
          }
        },
      }),
    );
    function finishSend(result: SendResult | null): void {
      clearTimeout(timeoutId);
      removeListener();
      resolve(result);
    }
    dispatch(sendFrame({ type: 'message.send', ...draft }));
  });
}

async function sendOverRest(dispatch: AppDispatch, draft: MessageCreate): Promise<SendResult> {
  const { data, error } = await dispatch(
    api.endpoints.sendMessage.initiate({ messageCreate: draft }, { track: false }),
  );
  return data ? { message: data } : { errorMessage: isApiError(error) ? error.message : undefined };
}

/** Keeps the message in the outbox until it is stored. The server ignores a repeated `id`. */
export function sendMessage({ id, requestId, body }: MessageCreate): AppThunk<Promise<SendResult>> {
  return async (thunkDispatch, getState) => {
    // ThunkAction's type omits the listener middleware's dispatch signature.
    const dispatch = thunkDispatch as AppDispatch;
    const draft = { id, requestId, body };
    dispatch(markMessageSending(draft));
    const socketResult = selectIsSocketConnected(getState())
      ? await sendOverSocket(dispatch, draft)
      : null;
    const result = socketResult ?? (await sendOverRest(dispatch, draft));

    if (result.message) {
      await dispatch(cacheMessage(result.message));
    } else {
      dispatch(markMessageFailed({ ...draft, errorMessage: result.errorMessage }));
      // A refusal can mean that the chat has become read-only.
      if (result.errorMessage) dispatch(api.util.invalidateTags(['Chats']));
    }
    return result;
  };
}
