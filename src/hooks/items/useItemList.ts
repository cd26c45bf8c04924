import { hashKey, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import {
  compareSortPositions,
  getSortPosition,
  selectItems,
  type ItemFilter,
} from '../../offline/items/itemFilter';
import { fetchNextItemPage, getItemListOptions } from '../../offline/items/itemListRange';
import { useIsOnline } from '../sync/useIsOnline';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';
import { useViewer } from '../useViewer';
import { useCachedItems } from './useCachedItems';

/** Returns a filter that keeps its identity while its values stay the same. */
function useStableFilter(filter: ItemFilter): ItemFilter {
  const hash = hashKey([filter]);
  return useMemo(() => (JSON.parse(hash) as [ItemFilter])[0], [hash]);
}

/**
 * Derives a list from the item cache, cut where its fetched pages end. Where the server cannot be
 * asked, every cached match is listed and `isIncomplete` says that others may exist.
 */
export function useItemList(projectId: string, requestedFilter: ItemFilter) {
  const account = useAccount();
  const filter = useStableFilter(requestedFilter);
  const viewer = useViewer();
  const isOnline = useIsOnline();
  const isUnsynced = useIsUnsynced(projectId);
  const cachedItems = useCachedItems(projectId);

  const query = useQuery({
    ...getItemListOptions(account, projectId, filter),
    enabled: !isUnsynced,
  });
  const { data: range, refetch } = query;
  const queryState = useQueryState({
    data: range,
    isLoading: query.isLoading,
    error: query.error,
    refetch: useCallback(
      () => Promise.allSettled([account.syncProject(projectId), refetch()]),
      [account, projectId, refetch],
    ),
  });

  const end = isOnline ? range?.end : null;
  const items = useMemo(() => {
    const matches = selectItems(cachedItems, filter, viewer);
    return end
      ? matches.filter((item) => compareSortPositions(getSortPosition(item), end) <= 0)
      : matches;
  }, [cachedItems, filter, viewer, end]);

  const {
    mutate,
    isPending: isFetchingNextPage,
    isError: hasNextPageFailed,
  } = useMutation({
    mutationFn: () => fetchNextItemPage(account, projectId, filter),
  });
  const hasNextPage = isOnline && Boolean(range?.nextCursor);
  const fetchNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) mutate();
  }, [hasNextPage, isFetchingNextPage, mutate]);

  const isFullyFetched = isUnsynced || range?.end === null;
  const hasFetchFailed = range ? hasNextPageFailed : query.isError;
  const isServedFromCache = items.length > 0 || !isOnline;
  return {
    ...queryState,
    items,
    isLoading: queryState.isLoading && !isServedFromCache,
    error: isServedFromCache ? null : queryState.error,
    isIncomplete: !isFullyFetched && (!isOnline || hasFetchFailed),
    /** Unlike `isLoading`, also true while cached items are listed. */
    isFetchingFirstPage: queryState.isLoading && isOnline,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
