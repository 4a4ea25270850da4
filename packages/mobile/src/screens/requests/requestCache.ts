// Writes a single request to the cached Incoming and Outgoing lists.

import { api, type RideRequest } from '../../services/api';
import type { AppThunk } from '../../store';

/** The server's order: pending first, then newest first. */
function compareRequests(left: RideRequest, right: RideRequest): number {
  const statusOrder = Number(right.status === 'pending') - Number(left.status === 'pending');
  return statusOrder || Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

/** Stores the result of a write, so that screens show it before the refetch completes. */
export function cacheRequest(request: RideRequest): AppThunk {
  const { id: requestId, direction } = request;
  return dispatch => {
    dispatch(api.util.updateQueryData('getRequest', { requestId }, () => request));
    dispatch(
      api.util.updateQueryData('listRequestPages', { direction }, ({ pages }) => {
        const page =
          pages.find(({ items }) => items.some(({ id }) => id === requestId)) ?? pages[0];
        if (!page) return;
        const otherRequests = page.items.filter(({ id }) => id !== requestId);
        page.items = [request, ...otherRequests].sort(compareRequests);
      }),
    );
  };
}
