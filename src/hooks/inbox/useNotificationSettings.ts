import { useMutation, useQuery } from '@tanstack/react-query';

import type { UpdateNotificationSettingsRequest } from '../../api/schema.gen';
import { getNotificationSettingsOptions } from '../../offline/notificationQueries';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** A change shows at once, and is undone with a message if the server cannot be told. */
export function useNotificationSettings() {
  const account = useAccount();
  const options = getNotificationSettingsOptions(account);
  const query = useQuery(options);
  const { mutate, isPending, variables } = useMutation({
    // Sends quick changes in order.
    scope: { id: 'notificationSettings' },
    mutationFn: (body: UpdateNotificationSettingsRequest) =>
      account.api.patch('/notification-settings', { body }),
    onSuccess: (saved) => account.queryClient.setQueryData(options.queryKey, saved),
    onError: showErrorSnackbar,
  });

  return {
    ...useQueryState(query),
    settings: query.data && { ...query.data, ...(isPending && variables) },
    updateSettings: mutate,
  };
}
