import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import { getRemindersKey, reminderMutations } from '../../offline/mutations/reminders';
import { getUpcomingRemindersOptions } from '../../offline/notificationQueries';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Until the item's own list is fetched, it shows the user's upcoming reminders for the item. */
export function useReminders(projectId: string, itemId: string) {
  const account = useAccount();
  const query = useQuery({
    queryKey: getRemindersKey(projectId, itemId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        account.api.get('/items/{id}/reminders', { path: { id: itemId }, query: { cursor } }),
      ),
    enabled: !useIsUnsynced(itemId),
  });

  const { data: upcomingReminders } = useQuery({
    ...getUpcomingRemindersOptions(account),
    select: (reminders) => reminders.filter((reminder) => reminder.itemId === itemId),
    enabled: false,
  });

  return {
    ...useQueryState(query),
    reminders: usePendingRows(reminderMutations, query.data ?? upcomingReminders, { itemId }),
  };
}
