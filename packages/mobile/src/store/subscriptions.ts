// Store subscriptions for services, which run without a mounted component.

import { addListener } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../platform';
import { selectAccountQuery } from '../services/api';
import type { AppDispatch, AppStore } from './createAppStore';
import type { RootState } from './rootReducer';
import { selectSessionToken } from './sessionSlice';

/** Dispatching the returned action adds a listener and returns its unsubscribe function. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();

function selectTokenWithProfile(state: RootState): string | null {
  return selectAccountQuery(state).data?.profile ? selectSessionToken(state) : null;
}

/** Calls `startService` once an account with a profile is signed in, and its result on sign-out. */
export function runWhileSignedIn(
  store: AppStore,
  startService: (token: string) => Unsubscribe,
): void {
  let stopService: Unsubscribe | undefined;

  function restartService(): void {
    stopService?.();
    const token = selectTokenWithProfile(store.getState());
    stopService = token === null ? undefined : startService(token);
  }

  store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        selectTokenWithProfile(state) !== selectTokenWithProfile(previousState),
      effect: restartService,
    }),
  );
  restartService();
}
