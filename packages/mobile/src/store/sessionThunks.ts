// Sign-in, sign-out and session restoration.

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { Platform } from '../platform';
import { api } from '../services/api';
import { clearRecentPlaces } from './placesSlice';
import type { RootState } from './rootReducer';
import { endSession, selectSessionToken, skipSessionRestore, startSession } from './sessionSlice';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Platform, UnknownAction>;

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, crashReporter }) => {
    try {
      const token = await secureStorage.getSessionToken();
      dispatch(token === null ? endSession() : startSession(token));
    } catch (error) {
      crashReporter.captureException(error);
      dispatch(skipSessionRestore());
    }
  };
}

/** Resolves without a session when the user closes the sign-in page; rejects on failure. */
export function signIn(language: Language): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth, secureStorage }) => {
    const authorization = await auth.authorize(language);
    if (authorization === null) return;
    const { token } = await dispatch(
      api.endpoints.createSession.initiate({ sessionCreate: authorization }, { track: false }),
    ).unwrap();
    await secureStorage.setSessionToken(token);
    // After skipSessionRestore, the cache can still hold another account's data.
    dispatch(api.util.resetApiState());
    dispatch(clearRecentPlaces());
    dispatch(startSession(token));
  };
}

/** Ends the session locally even if the server is unreachable; services/session then revokes it. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage, crashReporter }) => {
    const token = selectSessionToken(getState());
    const { error } = await dispatch(
      api.endpoints.deleteSession.initiate(undefined, { track: false }),
    );
    if (error && token !== null) {
      await secureStorage
        .addSignedOutToken(token)
        .catch(cause => crashReporter.captureException(cause));
    }
    dispatch(endSession());
  };
}
