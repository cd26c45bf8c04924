import type { QuickNote } from '../api/schema.gen';
import type { Account } from './Account';
import { upsertRow } from './queryRows';
import { getQuickNoteListOptions, getQuickNoteOptions } from './quickNoteQueries';

const EMPTY_LIST = { pages: [{ data: [], nextCursor: null }], pageParams: [''] };

/** Caches a note from a response, unless a fetch has brought a later version meanwhile. */
export function storeQuickNote(account: Account, note: QuickNote): void {
  const { queryClient } = account;
  const { queryKey } = getQuickNoteOptions(account, note);
  const cached = queryClient.getQueryState(queryKey);
  if (cached?.data && cached.data.version > note.version) return;

  queryClient.setQueryData(queryKey, note);
  // A fetch that began before the write would bring back older text, so it is restarted.
  if (cached?.fetchStatus === 'fetching') {
    void queryClient
      .cancelQueries({ queryKey }, { revert: false, silent: true })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
  const { contentHtml: _contentHtml, ...summary } = note;
  upsertRow(
    queryClient,
    getQuickNoteListOptions(account, note.projectId).queryKey,
    summary,
    EMPTY_LIST,
  );
}
