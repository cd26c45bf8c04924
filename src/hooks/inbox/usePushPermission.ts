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
    const result = await push.requestPermission();
    queryClient.setQueryData(getPushPermissionOptions(push).queryKey, result);
  }, [push, queryClient]);
  return { permission, requestPermission };
}
