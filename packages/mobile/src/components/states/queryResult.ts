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
