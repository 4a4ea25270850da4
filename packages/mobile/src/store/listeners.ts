// Side effects of state changes.

import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '../i18n';
import type { Platform } from '../platform';
import { api } from '../services/api';
import type { RootState } from './rootReducer';
import { endSession, selectSessionToken, skipSessionRestore } from './sessionSlice';
import { restoreSession } from './sessionThunks';

export function createListeners(platform: Platform) {
  const listeners = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, Platform, UnknownAction>
  >({
    onError: error => platform.crashReporter.captureException(error),
  });

  listeners.startListening({
    actionCreator: endSession,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        platform.secureStorage.removeSessionToken(),
        platform.location.stopSharing(),
        platform.notifications.cancelAllNotifications(),
        platform.backgroundFetch.stop(),
      ]);
    },
  });

  listeners.startListening({
    // The system can launch the app in the background while secure storage is still locked.
    actionCreator: skipSessionRestore,
    effect: async (_action, { condition, dispatch, getState }) => {
      await condition(api.internalActions.onFocus.match);
      if (selectSessionToken(getState()) === null) await dispatch(restoreSession());
    },
  });

  listeners.startListening({
    // Rehydration also replaces `preferences`, so this runs once before the first screen renders.
    predicate: (_action, state, previous) => state.preferences !== previous.preferences,
    effect: async (_action, { getState }) => {
      const { language, appearance } = getState().preferences;
      platform.appearance.setPreference(appearance);
      await i18n.changeLanguage(language ?? platform.locale.getPreferredLanguage());
    },
  });

  return listeners;
}
