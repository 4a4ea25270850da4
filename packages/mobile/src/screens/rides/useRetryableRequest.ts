import { useState } from 'react';

import { getErrorMessage, isApiError } from '../../services/api';

type RequestFunction = () => Promise<unknown>;

interface RetryableRequest {
  /** Never rejects: a failure sets `errorMessage`. */
  sendRequest: (request: RequestFunction) => Promise<void>;
  /** Repeats the failed request without its confirmation. Absent after a refusal by the server. */
  retryRequest?: () => Promise<void>;
  errorMessage?: string;
  isPending: boolean;
}

function isRefusal(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 409);
}

/** The progress and failure of a screen's writes, for a Button and an ErrorNotice. */
export function useRetryableRequest(): RetryableRequest {
  const [failure, setFailure] = useState<{ error: unknown; request: RequestFunction }>();
  const [isPending, setIsPending] = useState(false);

  async function sendRequest(request: RequestFunction): Promise<void> {
    setFailure(undefined);
    setIsPending(true);
    try {
      await request();
    } catch (error) {
      setFailure({ error, request });
    }
    setIsPending(false);
  }

  return {
    sendRequest,
    retryRequest:
      failure && !isRefusal(failure.error) ? () => sendRequest(failure.request) : undefined,
    errorMessage: failure && getErrorMessage(failure.error),
    isPending,
  };
}
