import { api, type Ride } from '../../services/api';
import { getMessagePagesArg } from '../../services/realtime';

/** Keeps a request's chat cached while the caller is mounted, so that it opens without a wait. */
export function useChatPrefetch({
  neighbor,
  requestId,
}: Pick<Ride, 'neighbor' | 'requestId'>): void {
  const { getChat, listMessagePages } = api.endpoints;
  const options = { skip: neighbor === null, refetchOnMountOrArgChange: false };
  getChat.useQuerySubscription({ requestId }, options);
  listMessagePages.useInfiniteQuerySubscription(getMessagePagesArg(requestId), options);
}
