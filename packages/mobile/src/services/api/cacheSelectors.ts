// Reads the queries that the tabs keep cached, without a subscription or a request.

import { api } from './cachePolicy';
import type { RequestDirection, RideRequest } from './generated';
import { getPagedItems } from './pagination';

const { getBadges, getMe, listRequestPages, listRidePages, listTrips } = api.endpoints;

export const REQUEST_DIRECTIONS: readonly RequestDirection[] = ['incoming', 'outgoing'];

export const selectAccountQuery = getMe.select();
export const selectBadgesQuery = getBadges.select();
export const selectTripsQuery = listTrips.select();
export const selectUpcomingRidesQuery = listRidePages.select({ scope: 'upcoming' });

const REQUEST_QUERY_SELECTORS = REQUEST_DIRECTIONS.map(direction =>
  listRequestPages.select({ direction }),
);

export function selectListedRequest(
  state: { api: ReturnType<typeof api.reducer> },
  requestId: string | undefined,
): RideRequest | undefined {
  return REQUEST_QUERY_SELECTORS.flatMap(selectQuery =>
    getPagedItems(selectQuery(state).data),
  ).find(({ id }) => id === requestId);
}
