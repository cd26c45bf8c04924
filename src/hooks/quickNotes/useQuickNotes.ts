import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { QuickNoteSummary } from '../../api/schema.gen';
import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import { getRows } from '../../offline/queryRows';
import { getQuickNoteListOptions, getQuickNoteOptions } from '../../offline/quickNoteQueries';
import type { CachedQuickNote } from '../../utils/quickNotes/localNote';
import { useIsOnline } from '../sync/useIsOnline';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

const PREFETCHED_NOTE_COUNT = 20;

/** Downloads the most recently edited notes, so that they open offline. */
function useContentPrefetch(summaries: QuickNoteSummary[]): void {
  const account = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    for (const summary of summaries.slice(0, PREFETCHED_NOTE_COUNT)) {
      const options = getQuickNoteOptions(account, summary);
      const cachedVersion = account.queryClient.getQueryData(options.queryKey)?.version ?? 0;
      if (cachedVersion < summary.version) {
        void account.queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
  }, [account, isOnline, summaries]);
}

/** Lists a project's notes, most recently edited first, optionally those with one tag. */
export function useQuickNotes(projectId: string, tagId?: string) {
  const account = useAccount();
  const isUnsynced = useIsUnsynced(projectId);
  const fullList = useInfiniteQuery({
    ...getQuickNoteListOptions(account, projectId),
    enabled: !isUnsynced,
  });
  // A list that is loaded to its end is filtered here, which also works offline.
  const needsTagList = tagId !== undefined && fullList.hasNextPage;
  const tagList = useInfiniteQuery({
    ...getQuickNoteListOptions(account, projectId, tagId),
    enabled: needsTagList,
  });
  const list = needsTagList ? tagList : fullList;

  const summaries = useMemo(
    () => getRows<QuickNoteSummary>(list.data ?? fullList.data),
    [list.data, fullList.data],
  );
  useContentPrefetch(summaries);
  const rows = usePendingRows<CachedQuickNote>(quickNoteMutations, summaries, { projectId });
  const notes = useMemo(
    () =>
      rows
        .filter((note) => tagId === undefined || note.tagIds.includes(tagId))
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [rows, tagId],
  );

  function fetchNextPage(): void {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  }

  return {
    notes,
    fetchNextPage,
    isFetchingNextPage: list.isFetchingNextPage,
    ...useQueryState(list),
  };
}
