import { queryOptions } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import type { Account } from './Account';
import { queryKeys } from './queryKeys';

/** Every filter that the user sees, in all projects. */
export function getFiltersOptions({ api }: Account) {
  return queryOptions({
    queryKey: queryKeys.filters,
    queryFn: () => fetchAllPages((cursor) => api.get('/filters', { query: { cursor } })),
  });
}
