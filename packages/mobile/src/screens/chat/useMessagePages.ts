import type { PagedQueryResult } from '../../components';
import { useCurrentUser, usePollingOptions } from '../../hooks';
import { api, getPagedItems, type Message } from '../../services/api';
import { getMessagePagesArg } from '../../services/realtime';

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
