// The socket's state, and its frames as actions. services/realtime owns the connection.

import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClientFrame, ServerFrame } from '../services/api';

/** Dispatched for every frame that the server sends. */
export const receiveFrame = createAction('realtime/receiveFrame', (frame: ServerFrame) => ({
  payload: frame,
  meta: { receivedAt: Date.now() },
}));

/** Sends a frame. It is dropped, not queued, while `selectIsSocketConnected` is false. */
export const sendFrame = createAction<ClientFrame>('realtime/sendFrame');

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState: { isConnected: false },
  reducers: {
    setIsSocketConnected: (state, action: PayloadAction<boolean>) => {
      state.isConnected = action.payload;
    },
  },
  selectors: { selectIsSocketConnected: state => state.isConnected },
});

export const { setIsSocketConnected } = realtimeSlice.actions;
export const { selectIsSocketConnected } = realtimeSlice.selectors;
