import { useSyncExternalStore } from 'react';

import { getCurrentMinute, subscribeToClock } from '../../stores/clockStore';

/** Returns the start of the current minute in epoch milliseconds, and re-renders as it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
