// Sends one API request with axios.

import axios from 'axios';

import { i18n } from '../../i18n';
import { normalizeError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

interface RequestOptions {
  apiUrl: string;
  /** Null sends no Authorization header. */
  token: string | null;
  signal?: AbortSignal;
}

type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

export async function sendRequest(
  { url, method, body, params }: ApiRequest,
  { apiUrl, token, signal }: RequestOptions,
): Promise<ApiResult> {
  try {
    const response = await axios.request<unknown>({
      baseURL: apiUrl,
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
    return { error: normalizeError(cause) };
  }
}
