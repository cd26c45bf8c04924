import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { matchesItemFilter, type ItemFilter } from '../../offline/items/itemFilter';
import { queryKeys } from '../../offline/queryKeys';
import { useCachedItems } from '../items/useCachedItems';
import { useIsOnline } from '../sync/useIsOnline';
import { useApi } from '../useApi';
import { useViewer } from '../useViewer';

/** Counts the matching items of a project, or of all for null. `count` is undefined until known. */
export function useMatchCount(projectId: string | null, criteria: ItemFilter) {
  const api = useApi();
  const viewer = useViewer();
  const isOnline = useIsOnline();
  const cachedItems = useCachedItems(projectId ?? undefined);
  const query = useQuery({
    queryKey: queryKeys.itemSummary(projectId, 'count', criteria),
    queryFn: () =>
      api.get('/item-count', { query: { ...criteria, projectId: projectId ?? undefined } }),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

  if (isOnline && query.failureCount === 0) return { count: query.data?.count, isFromCache: false };
  const count = cachedItems.filter((item) => matchesItemFilter(item, criteria, viewer)).length;
  return { count, isFromCache: true };
}
