// The API slice without endpoints; generated.ts injects them.

import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const CACHE_TAGS = [
  'Badges',
  'Blocks',
  'Chats',
  'Matches',
  'Me',
  'Messages',
  'Prefs',
  'Requests',
  'Rides',
  'Trips',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

export const baseApi = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  // A screen renders cached or rehydrated data at once and refetches it in the background.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
