import { useStore } from 'zustand';

import { isOnline } from '../../offline/syncStatus';
import { useAccount } from '../useAccount';

/** False without a network, and also while the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useAccount().status, isOnline);
}
