import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { isNotFoundError } from '../api/ApiError';
import type { QuickNote } from '../api/schema.gen';
import type { Account } from './Account';
import { queryKeys } from './queryKeys';

export interface QuickNoteTarget {
  id: string;
  projectId: string;
}

export function getQuickNoteKey(projectId: string, ...parameters: unknown[]) {
  return queryKeys.projectResource(projectId, 'quickNotes', ...parameters);
}

export function getQuickNoteListOptions(account: Account, projectId: string, tagId?: string) {
  return infiniteQueryOptions({
    queryKey: getQuickNoteKey(projectId, 'list', tagId ?? null),
    queryFn: ({ pageParam: cursor }) =>
      account.api.get('/projects/{id}/quick-notes', {
        path: { id: projectId },
        query: { cursor: cursor || undefined, tagId },
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The query's data is null for a note that was deleted, or that the user may not view. */
export function getQuickNoteOptions({ api }: Account, { id, projectId }: QuickNoteTarget) {
  return queryOptions({
    queryKey: getQuickNoteKey(projectId, 'detail', id),
    async queryFn(): Promise<QuickNote | null> {
      try {
        return await api.get('/quick-notes/{id}', { path: { id } });
      } catch (error) {
        if (isNotFoundError(error)) return null;
        throw error;
      }
    },
  });
}
