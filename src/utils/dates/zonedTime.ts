import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { parseDayKey, type DayKey } from './dayKeys';

/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

const midnightOffsets = new Map<string, number>();

function getOffsetAtUtcMidnight(epochDay: number, timeZone: string): number {
  const key = `${timeZone} ${epochDay}`;
  const offset =
    midnightOffsets.get(key) ?? tzOffset(timeZone, new Date(epochDay * millisecondsInDay));
  midnightOffsets.set(key, offset);
  return offset;
}

/** `tzOffset` calls Intl, which is too slow per item; only days with a transition need it. */
function getOffsetMinutes(date: Date, timeZone: string): number {
  const epochDay = Math.floor(date.getTime() / millisecondsInDay);
  const offset = getOffsetAtUtcMidnight(epochDay, timeZone);
  const hasTransition = offset !== getOffsetAtUtcMidnight(epochDay + 1, timeZone);
  return hasTransition ? tzOffset(timeZone, date) : offset;
}

/** Returns the wall clock of `instant` in `timeZone`, in the layout of `Date.toISOString`. */
function getWallClock(instant: Instant, timeZone: string): string {
  const date = new Date(instant);
  const offsetMs = getOffsetMinutes(date, timeZone) * millisecondsInMinute;
  return new Date(date.getTime() + offsetMs).toISOString();
}

export function getDayKey(instant: Instant, timeZone: string): DayKey {
  return getWallClock(instant, timeZone).slice(0, 10);
}

export function getTimeOfDay(instant: Instant, timeZone: string): TimeOfDay {
  return getWallClock(instant, timeZone).slice(11, 16);
}

/** Returns the UTC instant of a wall-clock time. A time inside a DST gap moves forward. */
export function createInstant(day: DayKey, time: TimeOfDay, timeZone: string): string {
  const date = parseDayKey(day);
  const zonedDate = new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

export function getDayStart(day: DayKey, timeZone: string): string {
  return createInstant(day, '00:00', timeZone);
}

/** All-day values travel as 00:00 UTC and are never converted between zones. */
export function createAllDayValue(day: DayKey): string {
  return `${day}T00:00:00.000Z`;
}

/** Returns the calendar date of a `dueAt`, `startAt` or `endAt` value. */
export function getValueDay(value: string, allDay: boolean, timeZone: string): DayKey {
  return allDay ? value.slice(0, 10) : getDayKey(value, timeZone);
}

/** Moves a `dueAt`, `startAt` or `endAt` value to `day`, keeping its wall-clock time. */
export function changeValueDay(
  value: string,
  allDay: boolean,
  day: DayKey,
  timeZone: string,
): string {
  return allDay
    ? createAllDayValue(day)
    : createInstant(day, getTimeOfDay(value, timeZone), timeZone);
}
