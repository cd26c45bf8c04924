import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { CacheWriter } from './CacheWriter';

/** A query that no screen has fetched for this long is dropped at start. */
const MAX_QUERY_AGE_MS = 90 * 24 * 60 * 60_000;

export interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  isInvalidated: boolean;
}

/** Fills `queryClient` from storage, and from then on stores each query's data in its own row. */
export function persistQueries(
  queryClient: QueryClient,
  storedQueries: StoredQuery[],
  writer: CacheWriter,
): void {
  for (const { queryKey, data, updatedAt, isInvalidated } of storedQueries) {
    if (Date.now() - updatedAt > MAX_QUERY_AGE_MS) {
      writer.setRow('query', hashKey(queryKey), undefined);
    } else {
      const query = queryClient
        .getQueryCache()
        .build(queryClient, queryClient.defaultQueryOptions({ queryKey }));
      query.setState({ data, dataUpdatedAt: updatedAt, isInvalidated, status: 'success' });
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey, state, meta } = event.query;
    if (meta?.persist === false) return;
    const actionType = event.type === 'updated' ? event.action.type : undefined;
    if (event.type === 'removed' || (actionType === 'setState' && state.data === undefined)) {
      writer.setRow('query', queryHash, undefined);
    } else if (
      (actionType === 'success' || actionType === 'invalidate') &&
      state.data !== undefined
    ) {
      const { data, dataUpdatedAt: updatedAt, isInvalidated } = state;
      const row: StoredQuery = { queryKey, data, updatedAt, isInvalidated };
      writer.setRow('query', queryHash, row);
    }
  });
}
