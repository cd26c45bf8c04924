import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { commentMutations, getCommentsKey } from '../../offline/mutations/comments';
import { getRows } from '../../offline/queryRows';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';

/** Returns the loaded part of an item's thread, oldest first. Further pages go back in time. */
export function useComments(projectId: string, itemId: string) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: getCommentsKey(projectId, itemId),
    queryFn: ({ pageParam }) =>
      api.get('/items/{id}/comments', {
        path: { id: itemId },
        query: { cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !useIsUnsynced(itemId),
  });

  // Sorted before the queue is applied, so that pending comments stay last whatever the clock says.
  const serverComments = useMemo(
    () => getRows(query.data).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [query.data],
  );

  return {
    ...useQueryState(query),
    comments: usePendingRows(commentMutations, serverComments, { itemId }),
    hasEarlier: query.hasNextPage,
    isFetchingEarlier: query.isFetchingNextPage,
    fetchEarlier: () => query.fetchNextPage({ throwOnError: true }),
  };
}
