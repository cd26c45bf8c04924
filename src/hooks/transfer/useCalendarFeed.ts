import { useMutation, useQuery } from '@tanstack/react-query';

import type { CalendarFeed } from '../../api/schema.gen';
import { queryKeys } from '../../offline/queryKeys';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

const FEED_PATH = '/projects/{id}/calendar-feed';

export function useCalendarFeed(projectId: string) {
  const { api, queryClient } = useAccount();
  const queryKey = queryKeys.projectResource(projectId, 'calendarFeed');
  const options = { path: { id: projectId } };
  const query = useQuery({ queryKey, queryFn: () => api.get(FEED_PATH, options) });
  const mutation = useMutation({
    mutationFn: async (action: 'reset' | 'delete'): Promise<CalendarFeed> => {
      if (action === 'reset') return api.post(FEED_PATH, options);
      await api.delete(FEED_PATH, options);
      return { url: null };
    },
    onSuccess: (feed) => queryClient.setQueryData(queryKey, feed),
    onError: showErrorSnackbar,
  });

  return {
    ...useQueryState(query),
    url: query.data?.url,
    isUpdating: mutation.isPending,
    resetFeed: () => mutation.mutate('reset'),
    deleteFeed: () => mutation.mutate('delete'),
  };
}
