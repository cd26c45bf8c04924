import { infiniteQueryOptions } from '@tanstack/react-query';

import type { Account } from './Account';
import { queryKeys } from './queryKeys';

export function getNotificationsOptions({ api }: Account) {
  return infiniteQueryOptions({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) =>
      api.get('/notifications', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
