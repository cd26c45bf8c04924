import { QueryObserver } from '@tanstack/react-query';

import type { Project } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getFiltersOptions } from '../filterQueries';
import { isItemOpen, type ItemFilter } from '../items/itemFilter';
import { fetchNextItemPage, getItemListOptions } from '../items/itemListRange';
import { getMembersOptions, getProjectsOptions, getTagsOptions } from '../projectQueries';
import { getQuickNoteListOptions } from '../quickNoteQueries';
import { isOnline } from '../syncStatus';
import { prefetchDetails } from './prefetchDetails';

const MAX_PREFETCHED_PROJECT_COUNT = 50;
const MAX_PREFETCHED_ITEM_COUNT = 200;
const OPEN_FILTER: ItemFilter = { state: 'open' };

function countCachedOpenItems(account: Account, projectId: string): number {
  const viewer = account.getViewer();
  return [...account.items.state.getState().itemsById.values()].filter(
    (item) => item.projectId === projectId && isItemOpen(item, viewer),
  ).length;
}

/** Also extends a range that a screen fetched first, or whose items have been completed since. */
async function prefetchOpenItems(account: Account, projectId: string): Promise<void> {
  const options = getItemListOptions(account, projectId, OPEN_FILTER, MAX_PREFETCHED_ITEM_COUNT);
  await account.queryClient.prefetchQuery(options);
  if (!account.queryClient.getQueryData(options.queryKey)?.nextCursor) return;
  const missingCount = MAX_PREFETCHED_ITEM_COUNT - countCachedOpenItems(account, projectId);
  if (missingCount <= 0) return;
  // The next run repeats a failure.
  await fetchNextItemPage(account, projectId, OPEN_FILTER, missingCount).catch(() => undefined);
}

/** Fetches only what is missing, or what the feed has invalidated. */
export async function prefetchProject(account: Account, projectId: string): Promise<void> {
  const { queryClient } = account;
  await Promise.all([
    queryClient.prefetchQuery({ ...getTagsOptions(account, projectId), staleTime: Infinity }),
    queryClient.prefetchQuery({ ...getMembersOptions(account, projectId), staleTime: Infinity }),
    prefetchOpenItems(account, projectId),
    queryClient.prefetchInfiniteQuery({
      ...getQuickNoteListOptions(account, projectId),
      staleTime: Infinity,
    }),
  ]);
}

async function prefetchProjects(account: Account, projects: Project[], signal: AbortSignal) {
  await account.queryClient.prefetchQuery({ ...getFiltersOptions(account), staleTime: Infinity });
  for (const { id } of projects.slice(0, MAX_PREFETCHED_PROJECT_COUNT)) {
    if (signal.aborted || !isOnline(account.status.getState())) return;
    if (account.feed.getProjectIds().includes(id)) await prefetchProject(account, id);
  }
  await prefetchDetails(account, signal);
}

/**
 * Keeps the project list observed, and after each fetch of it makes the newest projects available
 * offline, one project at a time. Returns the function that stops it.
 */
export function startPrefetching(account: Account): () => void {
  let currentRun: AbortController | undefined;

  const observer = new QueryObserver(account.queryClient, {
    ...getProjectsOptions(account),
    refetchOnMount: 'always',
  });
  const unsubscribe = observer.subscribe(({ data, isSuccess, isFetching }) => {
    if (!isSuccess || isFetching) return;
    // The new run passes over what the previous one has cached, and joins its running requests.
    currentRun?.abort();
    currentRun = new AbortController();
    void prefetchProjects(account, data, currentRun.signal);
  });
  return () => {
    unsubscribe();
    currentRun?.abort();
  };
}
