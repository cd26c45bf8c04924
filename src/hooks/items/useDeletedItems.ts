import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listPendingDeletions } from '../../offline/items/listPendingDeletions';
import { queryKeys } from '../../offline/queryKeys';
import { getRows } from '../../offline/queryRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';
import { useLocalItems } from './useLocalItems';

/** Returns the items that the user can restore, most recently deleted first. */
export function useDeletedItems(projectId: string) {
  const { api, userId } = useAccount();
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
  const localItems = useLocalItems();
  // FlashList reports its end again for each new array, which would repeat a failing page forever.
  const items = useMemo(() => {
    const pendingItems = listPendingDeletions(localItems, userId).filter(
      (item) => item.projectId === projectId,
    );
    // A queued restore puts the item back among the live ones before this list is refetched.
    const serverItems = getRows(query.data).filter(
      ({ id }) => !localItems.itemsById.has(id) && !pendingItems.some((item) => item.id === id),
    );
    return [...pendingItems, ...serverItems];
  }, [query.data, localItems, projectId, userId]);

  return {
    ...useQueryState(query),
    items,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
