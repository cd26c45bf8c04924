import { useSyncExternalStore } from 'react';

import { getCurrentMinute, subscribeToClock } from '../../stores/clockStore';
import { getDayKey, type DayKey } from '../../utils/dates';

/** Returns the current day in `timeZone`, and re-renders only at that zone's midnight. */
export function useToday(timeZone: string): DayKey {
  return useSyncExternalStore(subscribeToClock, () => getDayKey(getCurrentMinute(), timeZone));
}
