import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { DayKey } from './dayKeys';
import { getOffsetMinutes } from './zoneOffsets';

/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** Formatting a date costs more than the rest of `getDayKey`, which runs per item. */
const dayKeysByEpochDay = new Map<number, DayKey>();

/** Returns the epoch milliseconds whose UTC fields are the wall clock of `instant` in `timeZone`. */
function getWallClockMs(instant: Instant, timeZone: string): number {
  const timeMs = typeof instant === 'string' ? Date.parse(instant) : instant;
  return timeMs + getOffsetMinutes(timeMs, timeZone) * millisecondsInMinute;
}

export function getDayKey(instant: Instant, timeZone: string): DayKey {
  const wallClockMs = getWallClockMs(instant, timeZone);
  const epochDay = Math.floor(wallClockMs / millisecondsInDay);
  let dayKey = dayKeysByEpochDay.get(epochDay);
  if (!dayKey) {
    dayKey = new Date(wallClockMs).toISOString().slice(0, 10);
    dayKeysByEpochDay.set(epochDay, dayKey);
  }
  return dayKey;
}

export function getTimeOfDay(instant: Instant, timeZone: string): TimeOfDay {
  return new Date(getWallClockMs(instant, timeZone)).toISOString().slice(11, 16);
}

/**
 * Returns the UTC instant of a wall-clock time. As on the server, a repeated time is its first
 * occurrence and a skipped time moves forward. `TZDate` resolves both by the device's own zone.
 */
export function createInstant(day: DayKey, time: TimeOfDay, timeZone: string): string {
  const wallClockMs = Date.parse(`${day}T${time}:00Z`);
  const applyOffsetAt = (timeMs: number) =>
    wallClockMs - getOffsetMinutes(timeMs, timeZone) * millisecondsInMinute;
  const beforeTransitionMs = applyOffsetAt(wallClockMs - millisecondsInDay);
  const afterTransitionMs = applyOffsetAt(wallClockMs + millisecondsInDay);
  const exactMs = [beforeTransitionMs, afterTransitionMs].find(
    (timeMs) => getWallClockMs(timeMs, timeZone) === wallClockMs,
  );
  return new Date(exactMs ?? beforeTransitionMs).toISOString();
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
