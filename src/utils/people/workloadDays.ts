import type { WorkloadDay } from '../../api/schema.gen';

export type DayStatus = 'open' | 'scheduled' | 'done';

/** Returns the state that most needs attention, or null for a day without items. */
export function getDayStatus(day: WorkloadDay): DayStatus | null {
  if (day.openCount > 0) return 'open';
  if (day.scheduledCount > 0) return 'scheduled';
  return day.doneCount > 0 ? 'done' : null;
}

/** "2 open, 1 done". */
export function describeWorkloadDay(day: WorkloadDay): string {
  const counts = { open: day.openCount, scheduled: day.scheduledCount, done: day.doneCount };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([status, count]) => `${count} ${status}`);
  return parts.join(', ') || 'nothing assigned';
}
