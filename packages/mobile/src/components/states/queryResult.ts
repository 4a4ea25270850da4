// The parts of RTK Query's hook results that the state components read.

import type { PagedData } from '../../services/api';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryResult<Item> extends QueryResult<PagedData<Item>> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

type SourceQuery = QueryResult<unknown> & Partial<Omit<PagedQueryResult<unknown>, 'currentData'>>;

/** Presents `items`, which are derived from the data of `query`, as the query of a PagedList. */
export function replaceQueryItems<Item>(query: SourceQuery, items: Item[]): PagedQueryResult<Item> {
  const data = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  return {
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: query.refetch,
    ...query,
    currentData: query.currentData === undefined ? undefined : data,
  };
}
