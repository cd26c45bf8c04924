import type { Recurrence, RecurrenceFrequency } from '../../api/schema.gen';

/** Indexed by ISO weekday minus one. */
const ISO_WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const WORKDAYS = [1, 2, 3, 4, 5];

export const FREQUENCY_LABELS: Record<RecurrenceFrequency, { adverb: string; unit: string }> = {
  daily: { adverb: 'Daily', unit: 'day' },
  weekly: { adverb: 'Weekly', unit: 'week' },
  monthly: { adverb: 'Monthly', unit: 'month' },
  yearly: { adverb: 'Yearly', unit: 'year' },
};

export const RECURRENCE_PRESETS: Recurrence[] = [
  { frequency: 'daily', interval: 1 },
  { frequency: 'weekly', interval: 1, weekdays: WORKDAYS },
  { frequency: 'weekly', interval: 1 },
  { frequency: 'monthly', interval: 1 },
  { frequency: 'yearly', interval: 1 },
];

function isEveryWorkday({ frequency, interval, weekdays = [] }: Recurrence): boolean {
  return (
    frequency === 'weekly' && interval === 1 && [...weekdays].sort().join() === WORKDAYS.join()
  );
}

/** "Weekly", "Weekdays" or "Every 2 months". */
export function formatFrequency(recurrence: Recurrence): string {
  if (isEveryWorkday(recurrence)) return 'Weekdays';
  const { adverb, unit } = FREQUENCY_LABELS[recurrence.frequency];
  return recurrence.interval === 1 ? adverb : `Every ${recurrence.interval} ${unit}s`;
}

/** "Weekly on Mon, Thu" or "Every 2 months on the last day". */
export function formatRecurrence(recurrence: Recurrence): string {
  const frequency = formatFrequency(recurrence);
  if (recurrence.lastDayOfMonth) return `${frequency} on the last day`;
  if (!recurrence.weekdays?.length || isEveryWorkday(recurrence)) return frequency;
  const names = ISO_WEEKDAY_NAMES.filter((_, index) => recurrence.weekdays?.includes(index + 1));
  return `${frequency} on ${names.map((name) => name.slice(0, 3)).join(', ')}`;
}

/** Lists the week from the locale's first day; `firstWeekday` 0 is Sunday. */
export function listIsoWeekdays(firstWeekday: number): { isoWeekday: number; name: string }[] {
  const weekdays = ISO_WEEKDAY_NAMES.map((name, index) => ({ isoWeekday: index + 1, name }));
  const startIndex = (firstWeekday + 6) % 7;
  return [...weekdays.slice(startIndex), ...weekdays.slice(0, startIndex)];
}
