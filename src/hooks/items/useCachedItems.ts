import { useMemo } from 'react';

import type { Item } from '../../api/schema.gen';
import type { Local } from '../../offline/types';
import { useLocalItems } from './useLocalItems';

/** Returns every cached item, or one project's, with the queue applied and in no order. */
export function useCachedItems(projectId?: string): Local<Item>[] {
  const { itemsById } = useLocalItems();
  return useMemo(
    () => [...itemsById.values()].filter((item) => !projectId || item.projectId === projectId),
    [itemsById, projectId],
  );
}
