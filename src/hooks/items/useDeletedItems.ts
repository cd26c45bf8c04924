import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../offline/queryKeys';
import { getRows } from '../../offline/queryRows';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';
import { useCachedItems } from './useCachedItems';

/** Returns the items that the user can restore, most recently deleted first. */
export function useDeletedItems(projectId: string) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: queryKeys.itemSummary(projectId, 'deletedItems'),
    queryFn: ({ pageParam }) =>
      api.get('/projects/{id}/deleted-items', {
        path: { id: projectId },
        query: { cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const liveItems = useCachedItems(projectId);
  // FlashList reports its end again for each new array, which would repeat a failing page forever.
  const items = useMemo(() => {
    // A queued restore puts the item back among the live ones before this list is refetched.
    const liveIds = new Set(liveItems.map(({ id }) => id));
    return getRows(query.data).filter(({ id }) => !liveIds.has(id));
  }, [query.data, liveItems]);

  return {
    ...useQueryState(query),
    items,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
