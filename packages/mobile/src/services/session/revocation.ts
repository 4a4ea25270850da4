// Revokes the sessions that were signed out while the server was unreachable. Their tokens never
// enter the store, so no other request can send them.

import { isAnyOf } from '@reduxjs/toolkit';

import type { Platform } from '../../platform';
import {
  addAppListener,
  endSession,
  selectIsOnline,
  startSession,
  type AppStore,
} from '../../store';
import { api } from '../api';
import { sendRequest } from '../api/sendRequest';

export const RETRY_INTERVAL_MS = 30_000;

const { onFocus, onOnline } = api.internalActions;
// Every launch also dispatches `startSession` or `endSession`.
const isRetryAction = isAnyOf(startSession, endSession, onFocus, onOnline);

/** Call it once per store, before `initializeStore`. */
export function startSessionRevocation(store: AppStore, platform: Platform): void {
  const { apiUrl, secureStorage } = platform;

  /** Resolves to whether the session is gone. A 401 response means that it already was. */
  async function revokeSession(token: string): Promise<boolean> {
    const { error } = await sendRequest(
      { url: '/auth/session', method: 'DELETE' },
      { apiUrl, token },
    );
    const isRevoked = error === undefined || error.status === 401;
    if (isRevoked) await secureStorage.removeSignedOutToken(token);
    return isRevoked;
  }

  store.dispatch(
    addAppListener({
      matcher: isRetryAction,
      effect: async (_action, { cancelActiveListeners, delay, getState }) => {
        cancelActiveListeners();
        while (selectIsOnline(getState())) {
          const tokens = await secureStorage.listSignedOutTokens();
          const results = await Promise.all(tokens.map(revokeSession));
          if (results.every(Boolean)) return;
          await delay(RETRY_INTERVAL_MS);
        }
      },
    }),
  );
}
