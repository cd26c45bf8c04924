import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import { getRemindersKey, reminderMutations } from '../../offline/mutations/reminders';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';

export function useReminders(projectId: string, itemId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: getRemindersKey(projectId, itemId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/items/{id}/reminders', { path: { id: itemId }, query: { cursor } }),
      ),
    enabled: !useIsUnsynced(itemId),
  });

  return {
    ...useQueryState(query),
    reminders: usePendingRows(reminderMutations, query.data, { itemId }),
  };
}
