import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FocusSection } from '../../api/schema.gen';
import { getFocusOptions } from '../../offline/focusQueries';
import { isItemOpen } from '../../offline/items/itemFilter';
import { createFilterCriteria } from '../../utils/filters/filterCriteria';
import { isOwnItem, selectFocusSections } from '../../utils/focus/focusSections';
import { useDateContext } from '../dates/useDateContext';
import { useFilters } from '../filters/useFilters';
import { useFilterTags } from '../filters/useFilterTags';
import { useCachedItems } from '../items/useCachedItems';
import { useIsOnline } from '../sync/useIsOnline';
import { useAccount } from '../useAccount';
import { useViewer } from '../useViewer';

export type Focus = ReturnType<typeof useFocus>;

function useDefaultFilter() {
  const { userId } = useAccount();
  const filter = useFilters().filters.find(({ isDefault }) => isDefault);
  const tags = useFilterTags(null, { enabled: !!filter?.tagIds.length });
  const criteria = useMemo(
    () => (filter ? createFilterCriteria(filter, userId, tags) : null),
    [filter, userId, tags],
  );
  return { filter, criteria };
}

/** Derives today's sections from the item cache, which the Focus query fills, so it works offline. */
export function useFocus() {
  const viewer = useViewer();
  const { today, timeZone } = useDateContext();
  const isOnline = useIsOnline();
  const items = useCachedItems();
  const { filter, criteria } = useDefaultFilter();
  const query = useInfiniteQuery(getFocusOptions(useAccount(), { today, timeZone, criteria }));
  const sections = useMemo(
    () => selectFocusSections(items, criteria, viewer),
    [items, criteria, viewer],
  );

  // While a change of the default filter is queued, the server answers for the previous one.
  const pages = query.data?.pages ?? [];
  const totals = isOnline && pages[0]?.filterId === filter?.id ? pages[0]?.totals : undefined;

  function countUnloaded(section: FocusSection): number {
    const hasMore = pages.at(-1)?.cursors.some((cursor) => cursor.section === section);
    return totals && hasMore ? Math.max(0, totals[section] - sections[section].length) : 0;
  }

  const unloadedCounts = {
    overdue: countUnloaded('overdue'),
    today: countUnloaded('today'),
    doneToday: countUnloaded('doneToday'),
  };
  const openTodayCount = sections.today.filter((item) => isItemOpen(item, viewer)).length;
  const ownOverdueItems = sections.overdue.filter((item) => isOwnItem(item, viewer.userId));
  const isEmpty = sections.overdue.length + sections.today.length + sections.doneToday.length === 0;

  return {
    filter,
    sections,
    unloadedCounts,
    ownOverdueItems,
    hasUnloadedOwnOverdue:
      unloadedCounts.overdue > 0 && (totals?.ownOverdue ?? 0) > ownOverdueItems.length,
    toDoCount:
      sections.overdue.length + openTodayCount + unloadedCounts.overdue + unloadedCounts.today,
    doneCount: sections.doneToday.length + unloadedCounts.doneToday,
    hiddenCount: totals?.hidden ?? sections.hiddenCount,
    isLoading: isEmpty && isOnline && query.isPending,
    error: isEmpty && isOnline && !query.data ? query.error : null,
    isIncomplete: (!query.data || query.hasNextPage) && (!isOnline || query.isError),
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: query.fetchNextPage,
    refreshData: query.refetch,
  };
}
