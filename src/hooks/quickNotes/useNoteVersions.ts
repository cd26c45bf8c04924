import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRows } from '../../offline/queryRows';
import { getQuickNoteKey } from '../../offline/quickNoteQueries';
import { storeQuickNote } from '../../offline/storeQuickNote';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

// The history is read online and not kept, since it outlasts the permission to see it.
const UNCACHED = { gcTime: 0, meta: { persist: false } };

export function useNoteVersions(projectId: string, id: string) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...UNCACHED,
    queryKey: getQuickNoteKey(projectId, 'versions', id),
    queryFn: ({ pageParam }) =>
      api.get('/quick-notes/{id}/versions', {
        path: { id },
        query: { cursor: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  // The list asks for the next page again whenever this array changes identity.
  const versions = useMemo(() => getRows(query.data), [query.data]);

  return {
    versions,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage(): void {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    ...useQueryState(query),
  };
}

export function useNoteVersion(id: string, version: number) {
  const account = useAccount();
  const path = { id, version };
  const query = useQuery({
    ...UNCACHED,
    queryKey: ['quickNoteVersion', id, version],
    queryFn: () => account.api.get('/quick-notes/{id}/versions/{version}', { path }),
  });
  const restore = useMutation({
    async mutationFn() {
      // Queued typing goes first, so that it is kept in the history and not merged on top.
      await account.queue.flush();
      return account.api.post('/quick-notes/{id}/versions/{version}/restore', { path });
    },
    onSuccess: (note) => storeQuickNote(account, note),
  });

  return {
    content: query.data,
    restoreVersion: restore.mutateAsync,
    isRestoring: restore.isPending,
    ...useQueryState(query),
  };
}
