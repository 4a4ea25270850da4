// Sends every API request with axios.

import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios from 'axios';

import { i18n } from '../../i18n';
import type { Platform } from '../../platform';
import { endSession, selectSessionToken, type SessionState } from '../../store/sessionSlice';
import { normalizeError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, body, params },
  { dispatch, getState, extra, signal },
) => {
  const getToken = (): string | null => selectSessionToken(getState() as { session: SessionState });
  const token = getToken();
  try {
    const response = await axios.request<unknown>({
      baseURL: (extra as Platform).apiUrl,
      url,
      method,
      data: body,
      params,
      // FastAPI reads an array as a repeated key without brackets.
      paramsSerializer: { indexes: null },
      headers: {
        'Accept-Language': i18n.language,
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        // On React Native, axios would otherwise label FormData as URL-encoded.
        ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
    return { data: response.status === 204 ? null : response.data };
  } catch (cause) {
    const error = normalizeError(cause);
    // A late response to an earlier session's request must not end the current session.
    if (error.status === 401 && token !== null && token === getToken()) {
      dispatch(endSession({ isExpired: true }));
    }
    return { error };
  }
};
