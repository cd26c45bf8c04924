import { millisecondsInMinute } from 'date-fns/constants';

import {
  addDaysToKey,
  createInstant,
  getDayKey,
  getTimeOfDay,
  type DayKey,
  type TimeOfDay,
} from '../dates';
import { parseDays, parseDurationMs, parseZoneOffset } from './chronoParser';
import type { DateWords } from './datePhrase';
import type { DateOptions } from './dateTokens';
import { DEFAULT_TIMES, parseDayPart, type DayPart } from './dayParts';
import { NIGHT_END_HOUR, parseTimes } from './parseTimes';

/** A wall-clock value in the user's zone. A part that the text does not state is null. */
export interface PartialDateTime {
  day: DayKey | null;
  time: TimeOfDay | null;
}

export interface ParsedDate {
  from: PartialDateTime;
  to: PartialDateTime;
  /** `from.time` is on the calendar day after `from.day`, as in "friday night at 1". */
  isAfterMidnight: boolean;
}

const LAST_MINUTE_OF_DAY = '23:59';

function readTimes(words: DateWords, titleDayPart?: DayPart) {
  const dayPart = parseDayPart(words.dayPart) ?? parseDayPart(words.day);
  const times = parseTimes(words.time ?? '', dayPart, titleDayPart);
  const startTime = times?.startTime ?? (dayPart ? DEFAULT_TIMES[dayPart] : null);
  const isNight = dayPart === 'night' || /^(12 ?)?midnight/i.test(words.time ?? '');
  return {
    startTime,
    endTime: times?.endTime ?? null,
    isAfterMidnight: isNight && Number(startTime?.slice(0, 2)) < NIGHT_END_HOUR,
  };
}

/** A weekday includes today, unless `hasTimePassed`. */
function readDays(from: DateWords, to: DateWords, hasTimePassed: boolean, options: DateOptions) {
  const { today, isMonthFirst } = options.dateContext;
  if (!from.day) return null;
  const text = to.day ? `${from.day} to ${to.day}` : from.day;
  const days = parseDays(text, today, isMonthFirst);
  const isPastWeekday = days?.isWeekday && days.firstDay === today && hasTimePassed;
  return isPastWeekday ? parseDays(text, addDaysToKey(today, 1), isMonthFirst) : days;
}

/** Returns the instant of a wall-clock time in the typed `zone`, or in `timeZone` without one. */
function computeInstantMs(
  day: DayKey,
  time: TimeOfDay,
  zone: string | undefined,
  timeZone: string,
): number {
  if (!zone) return Date.parse(createInstant(day, time, timeZone));
  const offsetMs = (parseZoneOffset(zone, day) ?? 0) * millisecondsInMinute;
  return Date.parse(`${day}T${time}Z`) - offsetMs;
}

/** Converts `value` from the typed `zone` to the user's zone. */
function convertZone(
  value: PartialDateTime,
  zone: string | undefined,
  fallbackDay: DayKey,
  timeZone: string,
): PartialDateTime {
  if (!zone || !value.time) return value;
  const instantMs = computeInstantMs(value.day ?? fallbackDay, value.time, zone, timeZone);
  return {
    day: value.day && getDayKey(instantMs, timeZone),
    time: getTimeOfDay(instantMs, timeZone),
  };
}

/** Returns the values of a date's words, in the user's saved zone. */
export function parseDate(
  from: DateWords,
  to: DateWords,
  titleDayPart: DayPart | undefined,
  options: DateOptions,
): ParsedDate {
  const { today, timeZone } = options.dateContext;
  if (from.duration) {
    const instantMs = options.nowMs + parseDurationMs(from.duration);
    const start = { day: getDayKey(instantMs, timeZone), time: getTimeOfDay(instantMs, timeZone) };
    return { from: start, to: { day: null, time: null }, isAfterMidnight: false };
  }

  const startTimes = readTimes(from, titleDayPart);
  const endTimes = readTimes(to, titleDayPart);
  // The times of "monday to friday 9am to 5pm" belong to the whole range.
  const times = !startTimes.startTime && to.time ? endTimes : startTimes;
  // A deadline at midnight stays on the day that it ends, for Focus and for a repeat rule.
  const isDueAtMidnight =
    options.type !== 'event' && times.isAfterMidnight && times.startTime === '00:00';
  const startTime = isDueAtMidnight ? LAST_MINUTE_OF_DAY : times.startTime;
  const isAfterMidnight = times.isAfterMidnight && !isDueAtMidnight;
  const zone = from.zone ?? to.zone;
  const hasTimePassed =
    !isAfterMidnight &&
    startTime !== null &&
    computeInstantMs(today, startTime, zone, timeZone) <= options.nowMs;
  const days = readDays(from, to, hasTimePassed, options);

  const start = { day: days?.firstDay ?? null, time: startTime };
  const end = {
    day: days?.lastDay ? addDaysToKey(days.lastDay, endTimes.isAfterMidnight ? 1 : 0) : null,
    time: endTimes.endTime ?? endTimes.startTime ?? times.endTime,
  };
  return {
    from: convertZone(start, zone, today, timeZone),
    to: convertZone(end, to.zone ?? zone, start.day ?? today, timeZone),
    isAfterMidnight,
  };
}
