// Selects the part of the query cache that is stored for a cold start without a connection.

import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { CACHE_RETENTION_SECONDS, isPersistedEndpoint, type api } from '../services/api';

type QueryCache = ReturnType<typeof api.reducer>['queries'];

/** Keeps one page of an infinite query, because a refetch requests every cached page. */
function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function selectPersistedQueries(queries: QueryCache): QueryCache {
  const oldestTimestamp = Date.now() - CACHE_RETENTION_SECONDS * 1000;
  const entries = Object.entries(queries).flatMap(([cacheKey, query]) => {
    if (!query?.endpointName || !isPersistedEndpoint(query.endpointName)) return [];
    if (!query.data || (query.fulfilledTimeStamp ?? 0) < oldestTimestamp) return [];
    // A pending or rejected entry still holds its last data. Restored as pending, it would never refetch.
    const { error: _error, ...entry } = query;
    return [
      [cacheKey, { ...entry, status: QueryStatus.fulfilled, data: truncatePages(query.data) }],
    ];
  });
  return Object.fromEntries(entries) as QueryCache;
}

export const queryCacheTransform = createTransform(selectPersistedQueries, selectPersistedQueries, {
  whitelist: ['queries'],
});
