import {
  getPagedItems,
  selectListedRequest,
  selectUpcomingRidesQuery,
  type Chat,
} from '../../services/api';
import { useAppSelector } from '../../store';

/** Returns the neighbor from the cached lists, so that the header does not wait for the chat. */
export function useListedNeighbor(requestId: string): Chat['neighbor'] | undefined {
  return useAppSelector(state => {
    const ride = getPagedItems(selectUpcomingRidesQuery(state).data).find(
      item => item.requestId === requestId,
    );
    return (ride ?? selectListedRequest(state, requestId))?.neighbor;
  });
}
