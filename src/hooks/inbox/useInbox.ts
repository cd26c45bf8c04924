import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { INBOX_ID, inboxMutations, type Inbox } from '../../offline/mutations/inbox';
import { getNotificationsOptions } from '../../offline/notificationQueries';
import { getRows } from '../../offline/queryRows';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns the loaded notifications, newest first, with queued read marks applied. */
export function useInbox() {
  const query = useInfiniteQuery(getNotificationsOptions(useAccount()));
  const { data, hasNextPage, isFetching, isFetchingNextPage } = query;
  const serverRows = useMemo(
    (): Inbox[] => [
      { id: INBOX_ID, notifications: getRows(data), unreadCount: data?.pages[0]?.unreadCount ?? 0 },
    ],
    [data],
  );
  const [inbox] = usePendingRows(inboxMutations, serverRows);

  return {
    ...useQueryState(query),
    notifications: inbox?.notifications ?? [],
    unreadCount: inbox?.unreadCount ?? 0,
    isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage() {
      if (hasNextPage && !isFetching) void query.fetchNextPage();
    },
  };
}
