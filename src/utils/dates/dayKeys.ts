import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Keys compare chronologically as strings. */
export type DayKey = string;

/** 0 is Sunday, as in `Date.getDay`. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Returns a device-local `Date` for calendar arithmetic and formatting; its instant is meaningless. */
export function parseDayKey(day: DayKey): Date {
  return parseISO(day);
}

export function formatDayKey(date: Date): DayKey {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToKey(day: DayKey, dayCount: number): DayKey {
  return formatDayKey(addDays(parseDayKey(day), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToKey(day: DayKey, monthCount: number): DayKey {
  return formatDayKey(addMonths(parseDayKey(day), monthCount));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: DayKey, to: DayKey): number {
  return differenceInCalendarDays(parseDayKey(to), parseDayKey(from));
}

export function getWeekdayIndex(day: DayKey): WeekdayIndex {
  return parseDayKey(day).getDay() as WeekdayIndex;
}

export function getWeekStart(day: DayKey, firstWeekday: WeekdayIndex): DayKey {
  return formatDayKey(startOfWeek(parseDayKey(day), { weekStartsOn: firstWeekday }));
}

export function getMonthStart(day: DayKey): DayKey {
  return `${day.slice(0, 7)}-01`;
}

/** Returns the first day strictly after `day` that falls on `weekday`. */
export function getNextWeekday(day: DayKey, weekday: WeekdayIndex): DayKey {
  return addDaysToKey(day, (weekday - getWeekdayIndex(day) + 7) % 7 || 7);
}

export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToKey(firstDay, index));
}
