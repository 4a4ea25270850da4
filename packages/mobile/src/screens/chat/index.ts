export { ChatScreen } from './ChatScreen';
export { QuickReplies } from './QuickReplies';
export { UnreadBadge } from './UnreadBadge';
export { useChatPrefetch } from './useChatPrefetch';
export { useLatestMessage } from './useMessagePages';
export { useUnreadCount } from './useUnreadCount';
