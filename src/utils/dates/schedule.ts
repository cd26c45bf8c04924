import type { DayKey } from './dayKeys';
import { changeValueDay, createAllDayValue, getDayKey, getValueDay } from './zonedTime';

/** The date fields of an item. */
export interface Schedule {
  dueAt: string | null;
  startAt: string | null;
  endAt: string | null;
  allDay: boolean;
}

export interface ScheduledItem extends Schedule {
  type: 'task' | 'event' | 'note';
}

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export function pickSchedule({ dueAt, startAt, endAt, allDay }: Schedule): Schedule {
  return { dueAt, startAt, endAt, allDay };
}

/** Returns the value that orders an item: `startAt` for events, else `dueAt`. */
export function getItemDate(item: ScheduledItem): string | null {
  return item.type === 'event' ? item.startAt : item.dueAt;
}

/** Returns the days that an item touches in `timeZone`, or null when it is undated. */
export function getItemDays(item: ScheduledItem, timeZone: string): DayRange | null {
  const date = getItemDate(item);
  if (!date) return null;
  const firstDay = getValueDay(date, item.allDay, timeZone);
  if (item.type !== 'event' || !item.endAt) return { firstDay, lastDay: firstDay };

  // A timed end is exclusive: an event that ends at midnight does not touch the next day.
  const endDay = item.allDay
    ? getValueDay(item.endAt, true, timeZone)
    : getDayKey(Date.parse(item.endAt) - 1, timeZone);
  return { firstDay, lastDay: endDay < firstDay ? firstDay : endDay };
}

export function isOnDay(item: ScheduledItem, day: DayKey, timeZone: string): boolean {
  const days = getItemDays(item, timeZone);
  return days !== null && days.firstDay <= day && day <= days.lastDay;
}

/** True once the local due day has passed, whatever the status. Events are never overdue. */
export function isOverdue(item: ScheduledItem, today: DayKey, timeZone: string): boolean {
  if (item.type === 'event' || !item.dueAt) return false;
  return getValueDay(item.dueAt, item.allDay, timeZone) < today;
}

export function hasEventEnded(item: ScheduledItem, nowMs: number, timeZone: string): boolean {
  if (item.type !== 'event' || !item.endAt) return false;
  return item.allDay
    ? getValueDay(item.endAt, true, timeZone) < getDayKey(nowMs, timeZone)
    : Date.parse(item.endAt) < nowMs;
}

/** Moves an item to `day`, keeping its time and an event's length. An undated item becomes all-day. */
export function moveToDay(item: ScheduledItem, day: DayKey, timeZone: string): Schedule {
  const { allDay } = item;
  const date = getItemDate(item);
  if (!date) {
    const value = createAllDayValue(day);
    const dates = item.type === 'event' ? { startAt: value, endAt: value } : { dueAt: value };
    return { ...pickSchedule(item), ...dates, allDay: true };
  }

  const movedDate = changeValueDay(date, allDay, day, timeZone);
  if (item.type !== 'event') return { ...pickSchedule(item), dueAt: movedDate };
  return moveEventStart(item, movedDate);
}

/** Sets an event's start and shifts its end, so that the length is unchanged. */
export function moveEventStart(schedule: Schedule, startAt: string): Schedule {
  const previousStart = schedule.startAt ?? startAt;
  const previousEnd = schedule.endAt ?? previousStart;
  const lengthMs = Date.parse(previousEnd) - Date.parse(previousStart);
  const endAt = new Date(Date.parse(startAt) + lengthMs).toISOString();
  return { ...pickSchedule(schedule), startAt, endAt };
}
