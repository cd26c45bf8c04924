import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QuickNotePage } from '../../api/schema.gen';
import type { Account } from '../../offline/Account';
import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import { getRows } from '../../offline/queryRows';
import { getQuickNoteKey, getQuickNoteOptions } from '../../offline/quickNoteQueries';
import type { CachedQuickNote } from '../../utils/quickNotes/localNote';
import { extractPlainText } from '../../utils/quickNotes/noteHtml';
import { getNoteTitle } from '../../utils/quickNotes/noteLabels';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';

function listCachedNotes(account: Account, projectId: string): CachedQuickNote[] {
  const { queryClient } = account;
  const list = queryClient.getQueryData<InfiniteData<QuickNotePage>>(
    getQuickNoteKey(projectId, 'list', null),
  );
  return getRows(list).map(
    (summary) =>
      queryClient.getQueryData(getQuickNoteOptions(account, summary).queryKey) ?? summary,
  );
}

/**
 * Returns the notes on this device as plain text, for offline search. A note whose content was never
 * downloaded has its excerpt as `text`. The cache is read when `isEnabled` or `projectId` changes.
 */
export function useCachedQuickNotes(isEnabled: boolean, projectId?: string) {
  const account = useAccount();
  const storedNotes = useMemo(() => {
    if (!isEnabled) return [];
    const projectIds = projectId ? [projectId] : account.feed.getProjectIds();
    return projectIds.flatMap((id) => listCachedNotes(account, id));
  }, [account, isEnabled, projectId]);
  const notes = usePendingRows<CachedQuickNote>(quickNoteMutations, storedNotes, { projectId });

  return useMemo(
    () =>
      notes.map((note) => ({
        id: note.id,
        projectId: note.projectId,
        title: getNoteTitle(note),
        text: note.contentHtml === undefined ? note.excerpt : extractPlainText(note.contentHtml),
      })),
    [notes],
  );
}
