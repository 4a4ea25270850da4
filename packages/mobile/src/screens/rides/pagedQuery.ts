import type { PagedQueryResult, QueryResult } from '../../components';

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
