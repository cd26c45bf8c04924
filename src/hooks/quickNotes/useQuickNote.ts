import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QuickNote } from '../../api/schema.gen';
import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import { getQuickNoteOptions } from '../../offline/quickNoteQueries';
import type { Local } from '../../offline/types';
import type { CachedQuickNote } from '../../utils/quickNotes/localNote';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

function hasContent(note: Local<CachedQuickNote>): note is Local<QuickNote> {
  return note.contentHtml !== undefined;
}

/** Without `note`, `isLoading` or `error`, the note was deleted or is no longer shared. */
export function useQuickNote(projectId: string, id: string, isEnabled = true) {
  const account = useAccount();
  const isUnsynced = useIsUnsynced(id);
  const options = getQuickNoteOptions(account, { id, projectId });
  const query = useQuery({ ...options, enabled: isEnabled && !isUnsynced });
  // The observer reports new data a tick after the queue drops the saved entry. Reading the cache
  // directly keeps that render from showing the text as it was before the save.
  const storedNote = account.queryClient.getQueryData(options.queryKey);
  const storedNotes = useMemo(() => (storedNote ? [storedNote] : []), [storedNote]);
  const note = usePendingRows<CachedQuickNote>(quickNoteMutations, storedNotes, { id }).find(
    hasContent,
  );
  return { note, ...useQueryState(query) };
}
