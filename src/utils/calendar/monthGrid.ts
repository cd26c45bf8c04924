import {
  addDaysToKey,
  addMonthsToKey,
  countDaysBetween,
  getWeekStart,
  listDays,
  type DayKey,
  type DayRange,
  type WeekdayIndex,
} from '../dates';

/** `firstDay` and `lastDay` bound the whole weeks, which include days of the adjacent months. */
export interface MonthGrid extends DayRange {
  month: DayKey;
  weeks: DayKey[][];
}

/** `month` is the first day of the month. */
export function createMonthGrid(month: DayKey, firstWeekday: WeekdayIndex): MonthGrid {
  const firstDay = getWeekStart(month, firstWeekday);
  const weekCount = Math.ceil(countDaysBetween(firstDay, addMonthsToKey(month, 1)) / 7);
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    listDays(addDaysToKey(firstDay, index * 7), 7),
  );
  return { month, weeks, firstDay, lastDay: addDaysToKey(firstDay, weekCount * 7 - 1) };
}

/** Returns `weekCount` weeks of the grid, from the week of `day` or ending with the last week. */
export function selectWeeks({ weeks }: MonthGrid, day: DayKey, weekCount: number): DayKey[][] {
  const weekIndex = weeks.findIndex((week) => week.includes(day));
  const startIndex = Math.min(weekIndex, weeks.length - weekCount);
  return weeks.slice(startIndex, startIndex + weekCount);
}
