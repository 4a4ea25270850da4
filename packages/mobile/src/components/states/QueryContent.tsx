import type { ReactNode } from 'react';

import { isNotFoundError } from '../../services/api';
import { ErrorState, NotFoundState } from './ErrorState';
import type { QueryResult } from './queryResult';
import { CardSkeletons } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Shown for a 404 response, even when data is cached. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its not-found, error or loading state. */
export function QueryContent<Data>(props: QueryContentProps<Data>): ReactNode {
  const { query, skeleton = <CardSkeletons />, notFound = <NotFoundState />, children } = props;
  if (isNotFoundError(query.error)) return notFound;
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error !== undefined && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
