import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QuickNoteSummary } from '../../api/schema.gen';
import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import { getRows } from '../../offline/queryRows';
import { getQuickNoteListOptions } from '../../offline/quickNoteQueries';
import type { CachedQuickNote } from '../../utils/quickNotes/localNote';
import { useIsOnline } from '../sync/useIsOnline';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Lists a project's notes, most recently edited first, optionally those with one tag. */
export function useQuickNotes(projectId: string, tagId?: string) {
  const account = useAccount();
  const isOnline = useIsOnline();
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
    isIncomplete: (list.data ? list : fullList).hasNextPage && (!isOnline || list.isError),
    fetchNextPage,
    isFetchingNextPage: list.isFetchingNextPage,
    ...useQueryState(list),
  };
}
