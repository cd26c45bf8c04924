import { millisecondsInHour } from 'date-fns/constants';

import type { ItemType } from '../../api/schema.gen';
import { DEFAULT_TIME_OF_DAY } from '../../config/items';
import {
  addDaysToKey,
  createAllDayValue,
  createInstant,
  getDayKey,
  getItemDays,
  getNextWeekday,
  getTimeOfDay,
  pickSchedule,
  type DateContext,
  type DayKey,
  type Schedule,
  type ScheduledItem,
} from '../dates';

export const EMPTY_SCHEDULE: Schedule = { dueAt: null, startAt: null, endAt: null, allDay: false };

export const END_BEFORE_START_MESSAGE = 'The end can’t be before the start.';

export function isEndBeforeStart({ startAt, endAt }: Schedule): boolean {
  return startAt !== null && endAt !== null && Date.parse(endAt) < Date.parse(startAt);
}

/** Compares instants, since the server and the app spell them differently. */
export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  const fields = ['dueAt', 'startAt', 'endAt'] as const;
  return (
    first.allDay === second.allDay &&
    fields.every((field) =>
      Object.is(Date.parse(first[field] ?? ''), Date.parse(second[field] ?? '')),
    )
  );
}

function addHour(instant: string): string {
  return new Date(Date.parse(instant) + millisecondsInHour).toISOString();
}

/** Turns times on or off, keeping the days that the item touches. */
export function changeAllDay(item: ScheduledItem, allDay: boolean, timeZone: string): Schedule {
  const days = getItemDays(item, timeZone);
  if (!days) return pickSchedule(item);

  const createValue = (day: DayKey) =>
    allDay ? createAllDayValue(day) : createInstant(day, DEFAULT_TIME_OF_DAY, timeZone);
  const start = createValue(days.firstDay);
  if (item.type !== 'event') return { ...EMPTY_SCHEDULE, allDay, dueAt: start };
  const end = createValue(days.lastDay);
  return { ...EMPTY_SCHEDULE, allDay, startAt: start, endAt: allDay ? end : addHour(end) };
}

export function getNextFullHour(nowMs: number, timeZone: string): string {
  const laterMs = nowMs + millisecondsInHour;
  const hour = getTimeOfDay(laterMs, timeZone).slice(0, 2);
  return createInstant(getDayKey(laterMs, timeZone), `${hour}:00`, timeZone);
}

/** Returns the dates as `type` stores them. An undated event gets the next full hour. */
export function convertSchedule(
  schedule: Schedule,
  type: ItemType,
  nowMs: number,
  timeZone: string,
): Schedule {
  const date = schedule.startAt ?? schedule.dueAt;
  const allDay = date !== null && schedule.allDay;
  if (type !== 'event') return { ...EMPTY_SCHEDULE, allDay, dueAt: date };

  const startAt = date ?? getNextFullHour(nowMs, timeZone);
  const endAt = schedule.endAt ?? (allDay ? startAt : addHour(startAt));
  return { dueAt: null, startAt, endAt, allDay };
}

export function listDayPresets({ today }: DateContext): { label: string; day: DayKey }[] {
  const presets = [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: addDaysToKey(today, 1) },
    { label: 'Weekend', day: getNextWeekday(today, 6) },
    { label: 'Next week', day: getNextWeekday(today, 1) },
  ];
  return presets.filter((preset) => presets.find(({ day }) => day === preset.day) === preset);
}
