import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { QueueState } from '../../offline/queue/QueueStore';
import { useAccount } from '../useAccount';

/** Re-renders only when the selected value differs shallowly. */
export function useQueueState<Selected>(select: (state: QueueState) => Selected): Selected {
  return useStore(useAccount().queue.state, useShallow(select));
}
