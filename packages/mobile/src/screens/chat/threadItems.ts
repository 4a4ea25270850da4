// Merges a chat's messages, events and unsent messages into the rows of its thread.

import { getServiceDate } from '../../i18n';
import type { ChatEvent, Message } from '../../services/api';
import type { OutboxMessage } from '../../store';

/** Messages that follow each other within this interval share one timestamp. */
const MESSAGE_GROUP_INTERVAL_MS = 10 * 60_000;

export interface MessageItem {
  type: 'message';
  id: string;
  timestamp: number;
  body: string;
  isOwn: boolean;
  /** Whether it ends a run of one sender's messages. */
  isLastFromSender: boolean;
  showsTime: boolean;
}

type TimedItem = MessageItem | { type: 'event'; id: string; timestamp: number; event: ChatEvent };

export type ThreadItem =
  | TimedItem
  | { type: 'date'; id: string; date: string }
  | { type: 'outbox'; id: string; message: OutboxMessage };

interface ThreadSources {
  messages: readonly Message[];
  events: readonly ChatEvent[];
  outbox: readonly OutboxMessage[];
  userId: string | undefined;
  hasOlderMessages: boolean;
}

function buildMessageItem(id: string, sentAt: string, body: string, isOwn: boolean): MessageItem {
  const timestamp = Date.parse(sentAt);
  return { type: 'message', id, timestamp, body, isOwn, isLastFromSender: true, showsTime: true };
}

function buildEventItem(event: ChatEvent): TimedItem {
  const { id, occurredAt, note, actor } = event;
  return note === null
    ? { type: 'event', id, timestamp: Date.parse(occurredAt), event }
    : buildMessageItem(id, occurredAt, note, actor === 'me');
}

function groupWithNext(item: TimedItem, next: TimedItem | undefined): TimedItem {
  if (item.type !== 'message' || next?.type !== 'message') return item;
  if (next.timestamp - item.timestamp > MESSAGE_GROUP_INTERVAL_MS) return item;
  return { ...item, showsTime: false, isLastFromSender: next.isOwn !== item.isOwn };
}

/** Returns the rows oldest first. */
export function buildThreadItems(sources: ThreadSources): ThreadItem[] {
  const { messages, events, outbox, userId, hasOlderMessages } = sources;
  const messagesById = new Map(messages.map(message => [message.id, message]));
  const messageItems = [...messagesById.values()]
    .sort((left, right) => left.sequence - right.sequence)
    .map(({ id, sentAt, body, senderId }) =>
      buildMessageItem(id, sentAt, body, senderId === userId),
    );
  // An event that precedes the loaded messages appears with its own page of the history.
  const startTimestamp = hasOlderMessages ? (messageItems[0]?.timestamp ?? 0) : 0;
  const eventItems = events.map(buildEventItem).filter(item => item.timestamp >= startTimestamp);
  const timedItems = [...eventItems, ...messageItems].sort(
    (left, right) => left.timestamp - right.timestamp,
  );

  const items: ThreadItem[] = [];
  // The oldest loaded day may begin on an earlier page, so its separator comes with that page.
  let previousDate = hasOlderMessages ? getServiceDate(startTimestamp) : undefined;
  function appendItem(item: ThreadItem, date: string): void {
    if (date !== previousDate) items.push({ type: 'date', id: `date:${item.id}`, date });
    previousDate = date;
    items.push(item);
  }
  timedItems.forEach((item, index) => {
    appendItem(groupWithNext(item, timedItems[index + 1]), getServiceDate(item.timestamp));
  });
  outbox
    .filter(({ id }) => !messagesById.has(id))
    .forEach(message => appendItem({ type: 'outbox', id: message.id, message }, getServiceDate()));
  return items;
}
