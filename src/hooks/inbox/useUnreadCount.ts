import { useInfiniteQuery } from '@tanstack/react-query';

import { getNotificationsOptions } from '../../offline/notificationQueries';
import { useAccount } from '../useAccount';

export function useUnreadCount(): number {
  return useInfiniteQuery(getNotificationsOptions(useAccount())).data?.pages[0]?.unreadCount ?? 0;
}
