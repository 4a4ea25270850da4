// Chat text that the server does not have yet: drafts and unconfirmed messages.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, getPagedItems, type MessageCreate } from '../services/api';

export interface OutboxMessage extends MessageCreate {
  /** The server's localized reason, when it refused the last attempt. */
  errorMessage?: string;
}

export interface ChatState {
  /** By request ID. */
  drafts: Record<string, string>;
  outbox: OutboxMessage[];
  /** Not persisted, so a message that was in flight when the app stopped is restored as failed. */
  sendingIds: string[];
}

const initialState: ChatState = { drafts: {}, outbox: [], sendingIds: [] };

/** A replaced request's chat continues under the ID of its replacement. */
function moveUnsentText(state: ChatState, sourceId: string, targetId: string): void {
  const draft = state.drafts[sourceId];
  if (draft !== undefined) {
    state.drafts[targetId] = [state.drafts[targetId], draft].filter(Boolean).join('\n');
    delete state.drafts[sourceId];
  }
  for (const message of state.outbox) {
    if (message.requestId === sourceId) message.requestId = targetId;
  }
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    setDraft: (state, { payload }: PayloadAction<{ requestId: string; text: string }>) => {
      if (payload.text === '') delete state.drafts[payload.requestId];
      else state.drafts[payload.requestId] = payload.text;
    },
    markMessageSending: (state, { payload: message }: PayloadAction<MessageCreate>) => {
      if (!state.outbox.some(({ id }) => id === message.id)) state.outbox.push(message);
      state.sendingIds.push(message.id);
    },
    markMessageFailed: (state, { payload }: PayloadAction<OutboxMessage>) => {
      state.outbox = state.outbox.map(message => (message.id === payload.id ? payload : message));
      state.sendingIds = state.sendingIds.filter(id => id !== payload.id);
    },
    removeOutboxMessage: (state, { payload: messageId }: PayloadAction<string>) => {
      state.outbox = state.outbox.filter(({ id }) => id !== messageId);
      state.sendingIds = state.sendingIds.filter(id => id !== messageId);
    },
  },
  extraReducers: builder => {
    builder
      // The query cache is reset on sign-out and on sign-in.
      .addCase(api.util.resetApiState, () => initialState)
      .addMatcher(api.endpoints.getChat.matchFulfilled, (state, { payload: chat, meta }) => {
        const { requestId } = meta.arg.originalArgs;
        if (requestId !== chat.requestId) moveUnsentText(state, requestId, chat.requestId);
      })
      .addMatcher(api.endpoints.listRequestPages.matchFulfilled, (state, { payload }) => {
        for (const { id, replacedById } of getPagedItems(payload)) {
          if (replacedById) moveUnsentText(state, id, replacedById);
        }
      })
      // A message whose response was lost has still been stored.
      .addMatcher(api.endpoints.listMessagePages.matchFulfilled, (state, { payload }) => {
        const storedIds = getPagedItems(payload).map(({ id }) => id);
        state.outbox = state.outbox.filter(({ id }) => !storedIds.includes(id));
      });
  },
  selectors: {
    selectDraft: (state, requestId: string) => state.drafts[requestId] ?? '',
    selectOutbox: state => state.outbox,
    selectSendingMessageIds: state => state.sendingIds,
  },
});

export const { setDraft, markMessageSending, markMessageFailed, removeOutboxMessage } =
  chatSlice.actions;
export const { selectDraft, selectOutbox, selectSendingMessageIds } = chatSlice.selectors;
