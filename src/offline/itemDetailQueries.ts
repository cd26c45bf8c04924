import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import type { Account } from './Account';
import { getAttachmentsKey } from './mutations/attachments';
import { getCommentsKey } from './mutations/comments';

/** The first page holds the newest comments. */
export function getCommentsOptions({ api }: Account, projectId: string, itemId: string) {
  return infiniteQueryOptions({
    queryKey: getCommentsKey(projectId, itemId),
    queryFn: ({ pageParam }) =>
      api.get('/items/{id}/comments', {
        path: { id: itemId },
        query: { cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getAttachmentsOptions({ api }: Account, projectId: string, itemId: string) {
  return queryOptions({
    queryKey: getAttachmentsKey(projectId, itemId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/items/{id}/attachments', { path: { id: itemId }, query: { cursor } }),
      ),
  });
}
