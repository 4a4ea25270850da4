import { api, getPagedItems, type Chat } from '../../services/api';
import { useAppSelector } from '../../store';

const { listRequestPages, listRidePages } = api.endpoints;
const selectRidesQuery = listRidePages.select({ scope: 'upcoming' });
const REQUEST_QUERY_SELECTORS = [
  listRequestPages.select({ direction: 'incoming' }),
  listRequestPages.select({ direction: 'outgoing' }),
];

/** Returns the neighbor from the cached lists, so that the header does not wait for the chat. */
export function useListedNeighbor(requestId: string): Chat['neighbor'] | undefined {
  return useAppSelector(state => {
    const ride = getPagedItems(selectRidesQuery(state).data).find(
      item => item.requestId === requestId,
    );
    const requests = REQUEST_QUERY_SELECTORS.flatMap(select => getPagedItems(select(state).data));
    return (ride ?? requests.find(({ id }) => id === requestId))?.neighbor;
  });
}
