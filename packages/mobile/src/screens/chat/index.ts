export { ChatScreen } from './ChatScreen';
export { QuickReplies } from './QuickReplies';
export { useLatestMessage } from './useMessagePages';
export { useUnreadCount } from './useUnreadCount';
