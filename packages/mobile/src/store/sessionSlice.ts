// The session in memory. The token is persisted only in secure storage, never with the store.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** False until secure storage has been read. */
  isRestored: boolean;
  token: string | null;
  /** True when the last session ended with a 401 response rather than a sign-out. */
  isExpired: boolean;
}

const initialState: SessionState = { isRestored: false, token: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload: token }: PayloadAction<string>) => ({
      isRestored: true,
      token,
      isExpired: false,
    }),
    /** Also removes the account's data from the device; see listeners.ts. */
    endSession: (_state, { payload }: PayloadAction<{ isExpired: boolean } | undefined>) => ({
      isRestored: true,
      token: null,
      isExpired: payload?.isExpired ?? false,
    }),
    /** Shows Welcome but keeps the stored token and cache, for when secure storage is unreadable. */
    skipSessionRestore: state => {
      state.isRestored = true;
    },
  },
  selectors: {
    selectSessionToken: state => state.token,
    selectIsSessionRestored: state => state.isRestored,
    selectIsSessionExpired: state => state.isExpired,
  },
});

export const { startSession, endSession, skipSessionRestore } = sessionSlice.actions;
export const { selectSessionToken, selectIsSessionRestored, selectIsSessionExpired } =
  sessionSlice.selectors;
