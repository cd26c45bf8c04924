import { useQueueState } from './useQueueState';

/** Returns the number of changes that have not reached the server. */
export function usePendingCount(): number {
  return useQueueState(
    ({ entries }) => entries.filter(({ status }) => status !== 'refused').length,
  );
}
