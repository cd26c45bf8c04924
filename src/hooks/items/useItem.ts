import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isNotFoundError } from '../../api/ApiError';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Without an item, and neither loading nor failed, it was deleted or is hidden from the user. */
export function useItem(itemId: string) {
  const { api, localItems, fetchItems } = useAccount();
  const item = useSyncExternalStore(localItems.subscribe, () => localItems.getItem(itemId));

  // The feed keeps a cached item current, so only a missing one is fetched.
  const query = useQuery({
    queryKey: ['item', itemId],
    queryFn: () =>
      fetchItems(
        () => api.get('/items/{id}', { path: { id: itemId } }),
        (fetched) => [fetched],
      ).then(() => null),
    enabled: !item,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  return {
    ...useQueryState(query),
    item,
    isLoading: !item && query.isFetching,
    error: item || isNotFoundError(query.error) ? null : query.error,
  };
}
