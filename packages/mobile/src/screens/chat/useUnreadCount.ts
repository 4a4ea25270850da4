import { selectBadgesQuery } from '../../services/api';
import { useAppSelector } from '../../store';

/** Returns a chat's count of unread messages from the cached badges, without a request. */
export function useUnreadCount(requestId: string): number {
  return useAppSelector(state => {
    const unreadChats = selectBadgesQuery(state).data?.unreadChats;
    return unreadChats?.find(chat => chat.requestId === requestId)?.unreadCount ?? 0;
  });
}
