export { ChatScreen } from './ChatScreen';
export { QuickReplies } from './QuickReplies';
export { useChatPrefetch } from './useChatPrefetch';
export { useDayListFormatter } from './useDayListFormatter';
export { useLatestMessage } from './useMessagePages';
export { useUnreadCount } from './useUnreadCount';
