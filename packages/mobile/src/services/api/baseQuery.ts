// Sends each endpoint's request with the current session, which a 401 response ends.

import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { Platform } from '../../platform';
import { endSession, selectSessionToken, type SessionState } from '../../store/sessionSlice';
import type { ApiError } from './errors';
import { sendRequest, type ApiRequest } from './sendRequest';

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, getState, extra, signal },
) => {
  const getToken = (): string | null => selectSessionToken(getState() as { session: SessionState });
  const token = getToken();
  const result = await sendRequest(request, { apiUrl: (extra as Platform).apiUrl, token, signal });
  // A late response to an earlier session's request must not end the current session.
  if (result.error?.status === 401 && token !== null && token === getToken()) {
    dispatch(endSession({ isExpired: true }));
  }
  return result;
};
