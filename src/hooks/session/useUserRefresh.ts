import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../useApi';
import { useSessionActions } from './useSessionActions';

/** Follows changes to the name and time zone that were made on another device. */
export function useUserRefresh(): void {
  const api = useApi();
  const { updateUser } = useSessionActions();
  const { data: user } = useQuery({
    queryKey: ['me'],
    queryFn: () => api.get('/me'),
    meta: { persist: false },
  });

  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, updateUser]);
}
