// Which queries are persisted for offline use, and which mutations make which queries stale.

import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { CacheTag } from './baseApi';
import { extendedApi } from './customEndpoints';
import { isNotFoundError } from './errors';
import type { Account, RideDetail } from './generated';

export const CACHE_RETENTION_SECONDS = 14 * 24 * 60 * 60;

const PERSISTED_ENDPOINTS: readonly string[] = [
  'getBadges',
  'getChat',
  'getMatch',
  'getMe',
  'getPrefs',
  'getRide',
  'getRideSummary',
  'listBalances',
  'listBlocks',
  'listMatchPages',
  'listMatchSuggestions',
  'listMessagePages',
  'listRequestPages',
  'listRidePages',
  'listTrips',
] satisfies (keyof typeof extendedApi.endpoints)[];

/** A change to a trip, request or ride can affect seats, counts and chats in all of these. */
export const BOOKING_TAGS: CacheTag[] = [
  'Trips',
  'Matches',
  'Requests',
  'Rides',
  'Chats',
  'Badges',
];

export function isPersistedEndpoint(endpointName: string): boolean {
  return PERSISTED_ENDPOINTS.includes(endpointName);
}

interface RequestLifecycle<Data> {
  dispatch: ThunkDispatch<{ api: ReturnType<typeof extendedApi.reducer> }, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Every write to /me returns the account, which replaces the cached one without a refetch. */
async function cacheAccount(_arg: unknown, lifecycle: RequestLifecycle<Account>): Promise<void> {
  // The mutation's caller handles the error.
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (result === null) return;
  lifecycle.dispatch(
    extendedApi.util.upsertQueryEntries([
      { endpointName: 'getMe', arg: undefined, value: result.data },
    ]),
  );
}

/** A write to a ride returns its occurrence, so its screen changes before the refetch completes. */
async function cacheRides(_arg: unknown, lifecycle: RequestLifecycle<RideDetail>): Promise<void> {
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (result === null) return;
  const { otherRides, ...changedRide } = result.data;
  const rides = [changedRide, ...otherRides];
  const entries = rides.map(ride => ({
    endpointName: 'getRide' as const,
    arg: { rideId: ride.id },
    value: {
      ...ride,
      otherRides: rides.filter(other => other !== ride && other.state !== 'cancelled'),
    },
  }));
  lifecycle.dispatch(extendedApi.util.upsertQueryEntries(entries));
}

/** Invalidating 'Matches' includes this tag; invalidating this tag leaves `getMatch` alone. */
const MATCH_LIST_TAG = { type: 'Matches', id: 'LIST' } as const;

/** No socket event reports a lost match, so its 404 is the first sign that the lists are stale. */
async function invalidateListsOfLostMatch(
  _arg: unknown,
  { dispatch, queryFulfilled }: RequestLifecycle<unknown>,
): Promise<void> {
  await queryFulfilled.catch(({ error }: { error: unknown }) => {
    if (isNotFoundError(error)) dispatch(extendedApi.util.invalidateTags([MATCH_LIST_TAG]));
  });
}

const bookingMutation = { invalidatesTags: BOOKING_TAGS };
const settlementMutation = { invalidatesTags: ['Rides', 'Chats'] } as const;

export const api = extendedApi
  .enhanceEndpoints({
    endpoints: Object.fromEntries(
      PERSISTED_ENDPOINTS.map(name => [name, { keepUnusedDataFor: CACHE_RETENTION_SECONDS }]),
    ),
  })
  .enhanceEndpoints({
    endpoints: {
      getMe: { providesTags: ['Me'] },
      updateProfile: { onQueryStarted: cacheAccount, invalidatesTags: ['Matches', 'Requests'] },
      updateAccount: { onQueryStarted: cacheAccount, invalidatesTags: ['Matches', 'Requests'] },
      uploadPhoto: { onQueryStarted: cacheAccount },
      deletePhoto: { onQueryStarted: cacheAccount },
      getPrefs: { providesTags: ['Prefs'] },
      // A refetch after each success could overwrite the next optimistic update.
      updatePrefs: { invalidatesTags: (_result, error) => (error ? ['Prefs'] : []) },

      listBlocks: { providesTags: ['Blocks'] },
      blockUser: { invalidatesTags: [...BOOKING_TAGS, 'Blocks', 'Me'] },
      unblockUser: { invalidatesTags: [...BOOKING_TAGS, 'Blocks'] },

      listTrips: { providesTags: ['Trips'] },
      getTrip: { providesTags: ['Trips'] },
      listTripOccurrences: { providesTags: ['Trips'] },
      createTrip: bookingMutation,
      createReturnTrip: bookingMutation,
      updateTrip: bookingMutation,
      deleteTrip: bookingMutation,
      pauseTrip: bookingMutation,
      resumeTrip: bookingMutation,
      cancelTripOccurrence: bookingMutation,
      restoreTripOccurrence: bookingMutation,

      listMatches: { providesTags: [MATCH_LIST_TAG] },
      listMatchPages: { providesTags: [MATCH_LIST_TAG] },
      listMatchSuggestions: { providesTags: [MATCH_LIST_TAG] },
      getMatch: { providesTags: ['Matches'], onQueryStarted: invalidateListsOfLostMatch },

      listRequests: { providesTags: ['Requests'] },
      listRequestPages: { providesTags: ['Requests'] },
      listRepeatSuggestions: { providesTags: ['Requests', 'Rides'] },
      getRequest: { providesTags: ['Requests'] },
      createRequest: bookingMutation,
      acceptRequest: bookingMutation,
      declineRequest: bookingMutation,
      cancelRequest: bookingMutation,

      listRides: { providesTags: ['Rides'] },
      listRidePages: { providesTags: ['Rides'] },
      getRide: { providesTags: ['Rides'] },
      getRideSummary: { providesTags: ['Rides'] },
      listBalances: { providesTags: ['Rides'] },
      getDriverLocation: { keepUnusedDataFor: 0 },
      startRide: { ...bookingMutation, onQueryStarted: cacheRides },
      endRide: { ...bookingMutation, onQueryStarted: cacheRides },
      cancelRide: { ...bookingMutation, onQueryStarted: cacheRides },
      confirmRideCompletion: { ...bookingMutation, onQueryStarted: cacheRides },
      settleRide: { ...settlementMutation, onQueryStarted: cacheRides },
      unsettleRide: { ...settlementMutation, onQueryStarted: cacheRides },
      settleBalance: settlementMutation,
      unsettleBalance: settlementMutation,

      getBadges: { providesTags: ['Badges'] },
      getChat: { providesTags: ['Chats'] },
      listMessagePages: { providesTags: ['Messages'] },
      markChatRead: { invalidatesTags: ['Badges'] },
    },
  });
