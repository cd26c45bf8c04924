import type { Item, QuickNoteSummary } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getAttachmentsOptions, getCommentsOptions } from '../itemDetailQueries';
import { isItemOpen } from '../items/itemFilter';
import { getRows } from '../queryRows';
import { getQuickNoteKey, getQuickNoteListOptions, getQuickNoteOptions } from '../quickNoteQueries';
import { isOnline } from '../syncStatus';

const MAX_ITEM_COUNT = 200;
const MAX_NOTE_COUNT = 100;

function compareByLastUpdate(a: { updatedAt: string }, b: { updatedAt: string }): number {
  return Date.parse(b.updatedAt) - Date.parse(a.updatedAt);
}

/** Returns the IDs of the items whose cached comment or attachment list is invalidated. */
function listOutdatedItemIds({ queryClient }: Account): Set<unknown> {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ queryKey: [, , resource, , list], state }) =>
      state.isInvalidated && resource === 'item' && (list === 'comments' || list === 'attachments'),
  });
  return new Set(queries.map(({ queryKey: [, , , itemId] }) => itemId));
}

/**
 * Selects among the items that have comments or files: open ones first, the user's own first. An
 * outdated list counts too, since its last row may have been deleted.
 */
function selectItemsToPrefetch(account: Account): Item[] {
  const viewer = account.getViewer();
  const outdatedIds = listOutdatedItemIds(account);
  return [...account.items.state.getState().itemsById.values()]
    .filter((item) => item.commentCount + item.attachmentCount > 0 || outdatedIds.has(item.id))
    .map((item) => ({
      item,
      isOpen: isItemOpen(item, viewer),
      isAssigned: item.assigneeIds.includes(viewer.userId),
    }))
    .sort(
      (a, b) =>
        Number(b.isOpen) - Number(a.isOpen) ||
        Number(b.isAssigned) - Number(a.isAssigned) ||
        compareByLastUpdate(a.item, b.item),
    )
    .slice(0, MAX_ITEM_COUNT)
    .map(({ item }) => item);
}

function listNoteSummaries(account: Account, projectId: string): QuickNoteSummary[] {
  const { queryKey } = getQuickNoteListOptions(account, projectId);
  return getRows<QuickNoteSummary>(account.queryClient.getQueryData(queryKey));
}

/**
 * The feed does not say which note changed. Content outside the project's cached list, and a list
 * by tag, are not prefetched again, so they could keep a note that was deleted or is now hidden.
 */
function removeOutdatedNotes(account: Account, projectId: string): void {
  const { queryClient, queue } = account;
  const retainedIds = new Set<unknown>([
    ...listNoteSummaries(account, projectId).map(({ id }) => id),
    ...queue.entries.map(({ variables }) => variables.id),
  ]);
  queryClient.removeQueries({
    queryKey: getQuickNoteKey(projectId),
    predicate(query) {
      if (!query.state.isInvalidated || query.getObserversCount() > 0) return false;
      const [, , , kind, tagOrNoteId] = query.queryKey;
      return kind === 'list' ? tagOrNoteId !== null : !retainedIds.has(tagOrNoteId);
    },
  });
}

function selectNotesToPrefetch(account: Account): QuickNoteSummary[] {
  return account.feed
    .getProjectIds()
    .flatMap((projectId) => listNoteSummaries(account, projectId))
    .sort(compareByLastUpdate)
    .slice(0, MAX_NOTE_COUNT);
}

async function prefetchItemDetails(account: Account, item: Item): Promise<void> {
  const { queryClient } = account;
  const comments = getCommentsOptions(account, item.projectId, item.id);
  const attachments = getAttachmentsOptions(account, item.projectId, item.id);
  await Promise.all([
    (item.commentCount > 0 || queryClient.getQueryState(comments.queryKey)) &&
      queryClient.prefetchInfiniteQuery({ ...comments, staleTime: Infinity }),
    (item.attachmentCount > 0 || queryClient.getQueryState(attachments.queryKey)) &&
      queryClient.prefetchQuery({ ...attachments, staleTime: Infinity }),
  ]);
}

/** Compares versions, since the feed invalidates all of a project's notes when one changes. */
async function prefetchNoteContent(account: Account, summary: QuickNoteSummary): Promise<void> {
  const options = getQuickNoteOptions(account, summary);
  const cachedVersion = account.queryClient.getQueryData(options.queryKey)?.version ?? 0;
  if (cachedVersion < summary.version) {
    await account.queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
}

/**
 * Makes comments, attachment lists and quick notes readable offline, one item or note at a time.
 * It fetches only what is missing or has changed.
 */
export async function prefetchDetails(account: Account, signal: AbortSignal): Promise<void> {
  const canFetch = () => !signal.aborted && isOnline(account.status.getState());
  for (const projectId of account.feed.getProjectIds()) {
    if (canFetch()) removeOutdatedNotes(account, projectId);
  }
  for (const item of selectItemsToPrefetch(account)) {
    if (canFetch()) await prefetchItemDetails(account, item);
  }
  for (const summary of selectNotesToPrefetch(account)) {
    if (canFetch()) await prefetchNoteContent(account, summary);
  }
}
