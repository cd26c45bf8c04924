import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { PushService } from '../services/push';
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

export function getNotificationSettingsOptions({ api }: Account) {
  return queryOptions({
    queryKey: ['notificationSettings'],
    queryFn: () => api.get('/notification-settings'),
  });
}

/** One page of 50, since iOS keeps no more than 64 scheduled notifications. */
export function getUpcomingRemindersOptions({ api }: Account) {
  return queryOptions({
    queryKey: queryKeys.upcomingReminders,
    queryFn: async () => (await api.get('/reminders')).data,
  });
}

/** Refetched on foreground, which is how a change in the system's settings is noticed. */
export function getPushPermissionOptions(push: PushService) {
  return queryOptions({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    meta: { persist: false },
  });
}
