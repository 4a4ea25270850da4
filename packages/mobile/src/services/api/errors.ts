// One serializable error type for every failed request.

import { isAxiosError } from 'axios';

import { i18n } from '../../i18n';
import type { ErrorBody } from './generated';

/** `code`, `message` and `field` are present when the server sent its error body. */
export interface ApiError extends Partial<ErrorBody> {
  /** The HTTP status, or the reason that there was no response. */
  status: number | 'network' | 'timeout';
}

export function normalizeError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) throw error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { status: isTimeout ? 'timeout' : 'network' };
  }
  const { status, data } = error.response;
  // A proxy's error page has no error body.
  return data?.code ? { ...data, status } : { status };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && error.status === 404;
}

export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && typeof error.status === 'string';
}

/** Returns text for the user: the server's localized message, or else a generic one. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('errors.unexpected');
  if (typeof error.status === 'string') return i18n.t(`errors.${error.status}`);
  return error.message ?? i18n.t('errors.unexpected');
}
