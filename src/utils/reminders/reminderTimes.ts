import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { Item, Reminder, ReminderAudience } from '../../api/schema.gen';
import { DEFAULT_TIME_OF_DAY } from '../../config/items';
import {
  addDaysToKey,
  createInstant,
  getItemDate,
  getValueDay,
  type DateContext,
  type ScheduledItem,
} from '../dates';
import { formatCount } from '../text';

/** With `offsetMinutes`, the reminder follows the item's date and `fireAt` is its current time. */
export interface ReminderTime {
  fireAt: string;
  offsetMinutes: number | null;
}

export interface ReminderDraft extends ReminderTime {
  id: string;
  audience: ReminderAudience;
}

export const PAST_REMINDER_MESSAGE = 'Choose a reminder time in the future.';

const TIMED_OFFSETS = [0, 10, 60, minutesInDay];
const ALL_DAY_OFFSETS = [0, minutesInDay, 7 * minutesInDay];

export function isInFuture({ fireAt }: ReminderTime, nowMs: number): boolean {
  return Date.parse(fireAt) > nowMs;
}

/** Returns the time `offsetMinutes` before the item's date, or null when it is undated. */
export function getRelativeTime(
  item: ScheduledItem,
  offsetMinutes: number,
  timeZone: string,
): ReminderTime | null {
  const date = getItemDate(item);
  if (!date) return null;
  const anchor = item.allDay
    ? createInstant(getValueDay(date, true, timeZone), DEFAULT_TIME_OF_DAY, timeZone)
    : date;
  const fireAt = new Date(Date.parse(anchor) - offsetMinutes * millisecondsInMinute).toISOString();
  return { fireAt, offsetMinutes };
}

/** Moves a relative reminder to the item's current date; without a date it becomes absolute. */
export function followItemDate<T extends ReminderTime>(
  reminder: T,
  item: ScheduledItem,
  timeZone: string,
): T {
  if (reminder.offsetMinutes === null) return reminder;
  const time = getRelativeTime(item, reminder.offsetMinutes, timeZone);
  return { ...reminder, offsetMinutes: null, ...time };
}

/** Returns `reminder` as `item` leaves it, or undefined when `item` is deleted or completed. */
export function followItem(
  reminder: Reminder,
  item: Item | undefined,
  timeZone: string,
): Reminder | undefined {
  if (!item || item.status === 'completed') return undefined;
  return { ...followItemDate(reminder, item, timeZone), itemTitle: item.title };
}

export function formatOffset(offsetMinutes: number, allDay: boolean): string {
  if (offsetMinutes === 0) return allDay ? 'On the day' : 'At the time';
  const units = [
    { name: 'week', minutes: 7 * minutesInDay },
    { name: 'day', minutes: minutesInDay },
    { name: 'hour', minutes: 60 },
  ];
  const unit = units.find(({ minutes }) => offsetMinutes % minutes === 0);
  const count = offsetMinutes / (unit?.minutes ?? 1);
  return `${formatCount(count, unit?.name ?? 'minute')} before`;
}

/** Lists the one-tap choices that lie in the future. */
export function listReminderPresets(
  item: ScheduledItem,
  { today, timeZone }: DateContext,
  nowMs: number,
): (ReminderTime & { label: string })[] {
  const relativePresets = (item.allDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS).flatMap((offset) => {
    const time = getRelativeTime(item, offset, timeZone);
    return time ? [{ ...time, label: formatOffset(offset, item.allDay) }] : [];
  });
  const absolutePresets = [
    { label: 'In 1 hour', fireAt: new Date(nowMs + millisecondsInHour).toISOString() },
    {
      label: 'Tomorrow morning',
      fireAt: createInstant(addDaysToKey(today, 1), DEFAULT_TIME_OF_DAY, timeZone),
    },
  ].map((preset) => ({ ...preset, offsetMinutes: null }));
  return [...relativePresets, ...absolutePresets].filter((preset) => isInFuture(preset, nowMs));
}
