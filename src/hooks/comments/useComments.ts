import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getCommentsOptions } from '../../offline/itemDetailQueries';
import { commentMutations } from '../../offline/mutations/comments';
import { getRows } from '../../offline/queryRows';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns the loaded part of an item's thread, oldest first. Further pages go back in time. */
export function useComments(projectId: string, itemId: string) {
  const query = useInfiniteQuery({
    ...getCommentsOptions(useAccount(), projectId, itemId),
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
    /** Unlike `error`, it is also set when an older copy of the thread is cached. */
    hasFetchFailed: query.isError,
    cachedCount: serverComments.filter(({ kind }) => kind !== 'activity').length,
    hasEarlier: query.hasNextPage,
    isFetchingEarlier: query.isFetchingNextPage,
    fetchEarlier: () => query.fetchNextPage({ throwOnError: true }),
  };
}
