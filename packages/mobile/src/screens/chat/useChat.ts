// Loads a chat and its messages, and builds the thread's rows.

import { useEffect, useMemo } from 'react';

import type { PagedQueryResult, QueryResult } from '../../components';
import { useAnnouncement, useCurrentUser, usePollingOptions } from '../../hooks';
import { api, getPagedItems, type Chat, type Message } from '../../services/api';
import { getMessagePagesArg } from '../../services/realtime';
import { selectOutbox, useAppDispatch, useAppSelector } from '../../store';
import { buildThreadItems, type ThreadItem } from './threadItems';
import { useMarkChatRead } from './useMarkChatRead';
import { useMessagePages } from './useMessagePages';

interface ChatData {
  chatQuery: QueryResult<Chat>;
  messagesQuery: PagedQueryResult<Message>;
  items: ThreadItem[];
}

/**
 * Adds subscriptions that last for the session. Without one, the next invalidation or app resume
 * would evict the chat, which then could not be read offline.
 */
function useCacheRetention(requestId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const { getChat, listMessagePages } = api.endpoints;
    const options = { subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false } };
    void dispatch(getChat.initiate({ requestId }, options));
    void dispatch(listMessagePages.initiate(getMessagePagesArg(requestId), options));
  }, [dispatch, requestId]);
}

export function useChat(requestId: string): ChatData {
  const userId = useCurrentUser()?.id;
  const chatQuery = api.useGetChatQuery({ requestId }, usePollingOptions());
  const messagesQuery = useMessagePages(requestId);
  const outbox = useAppSelector(selectOutbox);
  const { currentData: messagePages, hasNextPage: hasOlderMessages } = messagesQuery;
  const messages = useMemo(() => getPagedItems(messagePages), [messagePages]);
  const events = chatQuery.currentData?.events;
  const latestIncomingMessage = messages.find(message => message.senderId !== userId);
  useCacheRetention(requestId);
  useMarkChatRead(requestId, latestIncomingMessage?.sequence);
  useAnnouncement(latestIncomingMessage?.body);

  // A former member's messages are deleted with the account, and no event reports that.
  const isFormerMember = chatQuery.currentData?.neighbor === null;
  const { refetch: refetchMessages } = messagesQuery;
  useEffect(() => {
    if (isFormerMember) void refetchMessages();
  }, [isFormerMember, refetchMessages]);

  const items = useMemo(
    () =>
      buildThreadItems({
        messages,
        events: events ?? [],
        outbox: outbox.filter(message => message.requestId === requestId),
        userId,
        hasOlderMessages,
      }),
    [events, hasOlderMessages, messages, outbox, requestId, userId],
  );
  return { chatQuery, messagesQuery, items };
}
