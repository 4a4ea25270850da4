// Side effects of state changes.

import { createListenerMiddleware } from '@reduxjs/toolkit';

import { i18n } from '../i18n';
import type { Platform } from '../platform';
import { api } from '../services/api';
import type { RootState } from './rootReducer';
import { endSession } from './sessionSlice';

export function createListeners(platform: Platform) {
  const listeners = createListenerMiddleware<RootState>({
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
