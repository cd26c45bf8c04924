import { QueryObserver } from '@tanstack/react-query';

import type { Project } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getFiltersOptions } from '../filterQueries';
import { getItemListOptions } from '../items/itemListRange';
import { getMembersOptions, getProjectsOptions, getTagsOptions } from '../projectQueries';
import { getQuickNoteListOptions } from '../quickNoteQueries';
import { isOnline } from '../syncStatus';
import { prefetchDetails } from './prefetchDetails';

const MAX_PREFETCHED_PROJECT_COUNT = 50;
const MAX_PREFETCHED_ITEM_COUNT = 200;

/** Fetches only what is missing, or what the feed has invalidated. */
async function prefetchProject(account: Account, projectId: string): Promise<void> {
  const { queryClient } = account;
  await Promise.all([
    queryClient.prefetchQuery({ ...getTagsOptions(account, projectId), staleTime: Infinity }),
    queryClient.prefetchQuery({ ...getMembersOptions(account, projectId), staleTime: Infinity }),
    queryClient.prefetchQuery(
      getItemListOptions(account, projectId, { state: 'open' }, MAX_PREFETCHED_ITEM_COUNT),
    ),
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
