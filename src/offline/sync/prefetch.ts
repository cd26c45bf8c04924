import { QueryObserver } from '@tanstack/react-query';

import type { Project } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getFiltersOptions } from '../filterQueries';
import { getItemListOptions } from '../items/itemListRange';
import { getMembersOptions, getProjectsOptions, getTagsOptions } from '../projectQueries';
import { getQuickNoteListOptions } from '../quickNoteQueries';
import { isOnline } from '../syncStatus';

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

/**
 * Keeps the project list observed, and after each fetch of it makes the newest projects available
 * offline, one project at a time. Returns the function that stops it.
 */
export function startPrefetching(account: Account): () => void {
  let remainingProjects: Project[] = [];
  let isRunning = false;

  async function prefetchRemainingProjects(): Promise<void> {
    isRunning = true;
    await account.queryClient.prefetchQuery({ ...getFiltersOptions(account), staleTime: Infinity });
    for (let project = remainingProjects.shift(); project; project = remainingProjects.shift()) {
      const isTracked = account.feed.getProjectIds().includes(project.id);
      if (isTracked && isOnline(account.status.getState())) {
        await prefetchProject(account, project.id);
      }
    }
    isRunning = false;
  }

  const observer = new QueryObserver(account.queryClient, {
    ...getProjectsOptions(account),
    refetchOnMount: 'always',
  });
  const unsubscribe = observer.subscribe(({ data, isSuccess, isFetching }) => {
    if (!isSuccess || isFetching) return;
    remainingProjects = data.slice(0, MAX_PREFETCHED_PROJECT_COUNT);
    if (!isRunning) void prefetchRemainingProjects();
  });
  return () => {
    unsubscribe();
    remainingProjects = [];
  };
}
