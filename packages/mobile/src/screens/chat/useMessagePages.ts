import type { PagedQueryResult } from '../../components';
import { useCurrentUser, useIsOnline } from '../../hooks';
import { api, getPagedItems, type Message } from '../../services/api';
import { getMessagePagesArg } from '../../services/realtime';
import { selectIsSocketConnected, useAppSelector } from '../../store';

const POLLING_INTERVAL_MS = 15_000;

interface PollingOptions {
  pollingInterval: number;
  skipPollingIfUnfocused: boolean;
  refetchOnFocus: boolean;
  refetchOnReconnect: boolean;
}

/** Returns the query options that replace the socket's events while it is down. */
export function usePollingOptions(): PollingOptions {
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const isPolling = useIsOnline() && !isSocketConnected;
  return {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  };
}

/** Subscribes to a chat's messages, newest first. */
export function useMessagePages(requestId: string): PagedQueryResult<Message> {
  return api.useListMessagePagesInfiniteQuery(getMessagePagesArg(requestId), usePollingOptions());
}

/** Returns the neighbor's latest message. */
export function useLatestMessage(requestId: string): Message | undefined {
  const userId = useCurrentUser()?.id;
  const { currentData } = useMessagePages(requestId);
  return getPagedItems(currentData).find(message => message.senderId !== userId);
}
