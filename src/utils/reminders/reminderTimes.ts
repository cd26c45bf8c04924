import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { Item, Reminder, ReminderAudience } from '../../api/schema.gen';
import { DEFAULT_TIME_OF_DAY } from '../../config/items';
import {
  addDaysToKey,
  createInstant,
  getItemDate,
  getTimeOfDay,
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

/**
 * Returns the time `offsetMinutes` before the item's date, or null when it is undated. As on the
 * server, whole days are calendar days, so "1 day before" keeps its local time across DST.
 */
export function getRelativeTime(
  item: ScheduledItem,
  offsetMinutes: number,
  timeZone: string,
): ReminderTime | null {
  const date = getItemDate(item);
  if (!date) return null;
  const dayCount = Math.floor(offsetMinutes / minutesInDay);
  const day = addDaysToKey(getValueDay(date, item.allDay, timeZone), -dayCount);
  const time = item.allDay ? DEFAULT_TIME_OF_DAY : getTimeOfDay(date, timeZone);
  const anchor = item.allDay || dayCount > 0 ? createInstant(day, time, timeZone) : date;
  const remainderMs = (offsetMinutes % minutesInDay) * millisecondsInMinute;
  return { fireAt: new Date(Date.parse(anchor) - remainderMs).toISOString(), offsetMinutes };
}

/** A relative reminder is silent while its item has no date. */
export function needsDate({ offsetMinutes }: ReminderTime, item: ScheduledItem): boolean {
  return offsetMinutes !== null && !getItemDate(item);
}

/** Moves a relative reminder to the item's date, if it has one. */
export function followItemDate<T extends ReminderTime>(
  reminder: T,
  item: ScheduledItem,
  timeZone: string,
): T {
  if (reminder.offsetMinutes === null) return reminder;
  return { ...reminder, ...getRelativeTime(item, reminder.offsetMinutes, timeZone) };
}

/** A reminder for the assignees goes to its author, `userId`, while there are none. */
export function getRecipientIds(
  { audience, userId }: Pick<Reminder, 'audience' | 'userId'>,
  assigneeIds: string[],
): string[] {
  return audience === 'assignees' && assigneeIds.length > 0 ? assigneeIds : [userId];
}

/** An item's state before and after a change. Undefined is an unknown or a deleted item. */
export interface ItemChange {
  before?: Item;
  after?: Item;
}

/** Returns `reminder` as a change of its item leaves it, or undefined when it no longer fires. */
export function followItemChange(
  reminder: Reminder,
  { before, after }: ItemChange,
  timeZone: string,
): Reminder | undefined {
  if (!after || after.status === 'completed' || needsDate(reminder, after)) return undefined;
  // The stored time is kept where possible, since it is in its author's zone and not `timeZone`.
  const isSameDate = before?.allDay === after.allDay && getItemDate(before) === getItemDate(after);
  return {
    ...(isSameDate ? reminder : followItemDate(reminder, after, timeZone)),
    itemTitle: after.title,
    recipientIds: getRecipientIds(reminder, after.assigneeIds),
  };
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
