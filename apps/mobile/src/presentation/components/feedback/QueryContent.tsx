import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';

/** The part of an RTK Query result that selects a state. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Chooses among content, error and skeleton. Cached data stays visible when a refetch fails. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
