import { useAccount } from '../useAccount';
import { useQueueState } from './useQueueState';

/** True until the entity's creation has reached the server, which answers 404 about it until then. */
export function useIsUnsynced(entityId: string): boolean {
  const { queue } = useAccount();
  return useQueueState(() => queue.isUnsynced(entityId));
}
