import type { MarkNotificationsReadRequest, Notification, UnreadCount } from '../../api/schema.gen';
import { getNotificationsOptions } from '../notificationQueries';
import { defineMutation } from '../queue/defineMutation';

export const INBOX_ID = 'inbox';

/** The inbox is one entity, because marking all as read also changes pages that are not loaded. */
export interface Inbox {
  id: string;
  notifications: Notification[];
  unreadCount: number;
}

function markMatches(
  notifications: Notification[],
  { ids, itemId, createdUntil }: MarkNotificationsReadRequest,
): Notification[] {
  return notifications.map((notification) => {
    const isMatch =
      (!ids || ids.includes(notification.id)) &&
      (!itemId || itemId === notification.itemId) &&
      (!createdUntil || Date.parse(notification.createdAt) <= Date.parse(createdUntil));
    return isMatch && !notification.read ? { ...notification, read: true } : notification;
  });
}

const countUnread = (notifications: Notification[]) =>
  notifications.filter(({ read }) => !read).length;

const markRead = defineMutation<
  { id: typeof INBOX_ID; projectId: null; request: MarkNotificationsReadRequest },
  Inbox,
  UnreadCount
>({
  kind: 'inbox.markRead',
  operation: 'update',
  describe: () => ({ summary: 'Mark alerts as read' }),
  apply(inbox, { request }) {
    if (!inbox) return undefined;
    const notifications = markMatches(inbox.notifications, request);
    const unloadedCount = Math.max(0, inbox.unreadCount - countUnread(inbox.notifications));
    const marksUnloaded = !request.ids && !request.itemId;
    const unreadCount = countUnread(notifications) + (marksUnloaded ? 0 : unloadedCount);
    return { ...inbox, notifications, unreadCount };
  },
  send: (api, { request }) => api.post('/notifications/read', { body: request }),
  commit(account, { unreadCount }, { request }) {
    const { queryKey } = getNotificationsOptions(account);
    account.queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            unreadCount,
            data: markMatches(page.data, request),
          })),
        },
    );
    void account.queryClient.invalidateQueries({ queryKey });
  },
});

export const inboxMutations = { markRead };
