import { selectIsSocketConnected, useAppSelector } from '../store';
import { useIsOnline } from './useIsOnline';

const POLLING_INTERVAL_MS = 15_000;

interface PollingOptions {
  pollingInterval: number;
  skipPollingIfUnfocused: boolean;
  refetchOnFocus: boolean;
  refetchOnReconnect: boolean;
}

/** Returns the query options that replace the socket's events while it is down. */
export function usePollingOptions(intervalMs = POLLING_INTERVAL_MS): PollingOptions {
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const isPolling = useIsOnline() && !isSocketConnected;
  return {
    pollingInterval: isPolling ? intervalMs : 0,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  };
}
