import { useMemo } from 'react';

import { createItemActions } from '../../offline/items/createItemActions';
import { useAccount } from '../useAccount';

export function useItemMutations() {
  const account = useAccount();
  return useMemo(() => createItemActions(account), [account]);
}
