import { useSyncExternalStore } from 'react';

import type { LocalItemsSnapshot } from '../../offline/items/LocalItems';
import { useAccount } from '../useAccount';

export function useLocalItems(): LocalItemsSnapshot {
  const { localItems } = useAccount();
  return useSyncExternalStore(localItems.subscribe, localItems.getSnapshot);
}
