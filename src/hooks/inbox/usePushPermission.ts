import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getPushPermissionOptions } from '../../offline/notificationQueries';
import { useServices } from '../../services/ServicesContext';

/** `permission` is undefined until the system has answered. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery(getPushPermissionOptions(push));
  const requestPermission = useCallback(async () => {
    const answer = await push.requestPermission();
    queryClient.setQueryData(getPushPermissionOptions(push).queryKey, answer);
  }, [push, queryClient]);
  return { permission, requestPermission };
}
