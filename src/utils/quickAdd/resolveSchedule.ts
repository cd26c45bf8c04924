import { millisecondsInHour } from 'date-fns/constants';

import {
  addDaysToKey,
  createAllDayValue,
  createInstant,
  getTimeOfDay,
  type DayKey,
  type Schedule,
  type TimeOfDay,
} from '../dates';
import { EMPTY_SCHEDULE } from '../items/scheduleEdits';
import type { DateOptions } from './dateTokens';
import type { PartialDateTime } from './parseDate';
import type { ParsedQuickAdd } from './parseQuickAdd';
import { getFirstOccurrenceDay } from './repeatPhrase';

export interface ScheduleOptions extends DateOptions {
  /** The day to use when the text names none, such as the day tapped in the calendar. */
  defaultDay: DayKey | null;
}

type ParsedSchedule = Pick<ParsedQuickAdd, 'date' | 'recurrence' | 'unusedRecurrence'>;

function resolveFirstDay(
  { date, recurrence, unusedRecurrence }: ParsedSchedule,
  { defaultDay, nowMs, dateContext: { today, timeZone } }: ScheduleOptions,
): DayKey {
  const time = date?.from.time;
  const hasTimePassed = time && time <= getTimeOfDay(nowMs, timeZone);
  const nextPossibleDay = hasTimePassed ? addDaysToKey(today, 1) : today;
  const selectedDay = date?.from.day ?? defaultDay;
  const day = selectedDay
    ? addDaysToKey(selectedDay, date?.isAfterMidnight ? 1 : 0)
    : nextPossibleDay;
  // An event "every monday at 7pm" does not repeat, but it is on a Monday.
  const rule = recurrence ?? (date?.from.day ? null : unusedRecurrence);
  return rule ? getFirstOccurrenceDay(rule, day) : day;
}

function resolveEventEnd(
  day: DayKey,
  time: TimeOfDay,
  end: PartialDateTime | undefined,
  timeZone: string,
): string {
  if (!end?.time) {
    const startMs = Date.parse(createInstant(end?.day ?? day, time, timeZone));
    return new Date(startMs + millisecondsInHour).toISOString();
  }
  const endDay = end.day ?? (end.time < time ? addDaysToKey(day, 1) : day);
  return createInstant(endDay, end.time, timeZone);
}

/** Returns an item's date fields. An event always has a date, and lasts an hour unless stated. */
export function resolveSchedule(parsed: ParsedSchedule, options: ScheduleOptions): Schedule {
  const isEvent = options.type === 'event';
  if (!parsed.date && !parsed.recurrence && !options.defaultDay && !isEvent) return EMPTY_SCHEDULE;

  const { timeZone } = options.dateContext;
  const day = resolveFirstDay(parsed, options);
  const time = parsed.date?.from.time;
  const start = time ? createInstant(day, time, timeZone) : createAllDayValue(day);
  if (!isEvent) return { ...EMPTY_SCHEDULE, dueAt: start, allDay: !time };

  const end = time
    ? resolveEventEnd(day, time, parsed.date?.to, timeZone)
    : createAllDayValue(parsed.date?.to.day ?? day);
  return { dueAt: null, startAt: start, endAt: end < start ? start : end, allDay: !time };
}
