import { selectBadgesQuery, type Ride } from '../../../services/api';
import { useAppSelector } from '../../../store';
import type { Occurrence } from '../occurrences';

/**
 * Returns a function that counts an occurrence's unread messages. A request's rides share one
 * chat, so its count belongs to the first of `rides` with that request.
 */
export function useUnreadCounter(rides: readonly Ride[]): (occurrence: Occurrence) => number {
  const unreadChats = useAppSelector(state => selectBadgesQuery(state).data?.unreadChats);
  const countsByRideId = new Map(
    unreadChats?.map(chat => [
      rides.find(ride => ride.requestId === chat.requestId)?.id,
      chat.unreadCount,
    ]),
  );
  return occurrence => occurrence.reduce((sum, { id }) => sum + (countsByRideId.get(id) ?? 0), 0);
}
