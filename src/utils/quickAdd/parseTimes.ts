import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { TimeOfDay } from '../dates';
import { CLOCK_TIME } from './datePatterns';
import type { DayPart } from './dayParts';

interface ClockTime {
  /** Since midnight. With the `ambiguous` notation it is the AM reading. */
  minutes: number;
  /** "3pm" or "noon", "15:00" or "03:00", and "3" or "3:05". */
  notation: 'meridiem' | '24-hour' | 'ambiguous';
}

/** "Friday night" includes Saturday's hours before this one. */
export const NIGHT_END_HOUR = 5;
const FIRST_ASSUMED_AM_HOUR = 7;
const HALF_DAY_MINUTES = minutesInDay / 2;
const CLOCK_TIME_PATTERN = new RegExp(CLOCK_TIME, 'gi');

function parseClockTime(text: string): ClockTime {
  if (/midnight/i.test(text)) return { minutes: 0, notation: 'meridiem' };
  if (/noon|midday/i.test(text)) return { minutes: HALF_DAY_MINUTES, notation: 'meridiem' };

  const [, hour = '', minute = '0', meridiem] =
    /^(\d\d??)[:.]?(\d\d)?(?!\d)(?::00)? ?([ap])?/i.exec(text) ?? [];
  const minutes = Number(hour) * minutesInHour + Number(minute);
  const amMinutes = minutes % HALF_DAY_MINUTES;
  if (meridiem) {
    const isPm = meridiem.toLowerCase() === 'p';
    return { minutes: amMinutes + (isPm ? HALF_DAY_MINUTES : 0), notation: 'meridiem' };
  }
  const is24Hour = hour.startsWith('0') || Number(hour) > 12;
  return is24Hour
    ? { minutes, notation: '24-hour' }
    : { minutes: amMinutes, notation: 'ambiguous' };
}

/** `hour` is 0–11. A title decides only from 5 on: "Morning report review at 3" is at 15:00. */
function isPmHour(hour: number, dayPart?: DayPart, titleDayPart?: DayPart): boolean {
  if (dayPart === 'night') return hour >= NIGHT_END_HOUR;
  const effectiveDayPart = dayPart ?? (hour >= NIGHT_END_HOUR ? titleDayPart : undefined);
  return effectiveDayPart ? effectiveDayPart !== 'morning' : hour < FIRST_ASSUMED_AM_HOUR;
}

/** Returns the minutes until a 12-hour clock that shows `from` next shows `to`. */
function countClockMinutes(from: number, to: number): number {
  return (to - from + minutesInDay) % HALF_DAY_MINUTES || HALF_DAY_MINUTES;
}

function formatMinutes(minutes: number): TimeOfDay {
  const minuteOfDay = (minutes + minutesInDay) % minutesInDay;
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

function resolveStartMinutes(start: ClockTime, end: ClockTime | undefined, isPm: boolean): number {
  if (start.notation !== 'ambiguous') return start.minutes;
  if (end?.notation === 'meridiem') {
    return end.minutes - countClockMinutes(start.minutes, end.minutes);
  }
  // "6:00-14:00" is as typed. 12 is the only hour whose AM reading differs from its digits.
  const isPmStart = end?.notation === '24-hour' ? start.minutes < minutesInHour : isPm;
  return start.minutes + (isPmStart ? HALF_DAY_MINUTES : 0);
}

/** Reads a `time` token: one time, or a range whose ambiguous end is nearest to its other end. */
export function parseTimes(text: string, dayPart?: DayPart, titleDayPart?: DayPart) {
  const [start, end] = (text.match(CLOCK_TIME_PATTERN) ?? []).map(parseClockTime);
  if (!start) return null;

  const isPm = isPmHour(Math.floor(start.minutes / minutesInHour), dayPart, titleDayPart);
  const startMinutes = resolveStartMinutes(start, end, isPm);
  const endMinutes =
    end?.notation === 'ambiguous'
      ? startMinutes + countClockMinutes(startMinutes, end.minutes)
      : end?.minutes;
  return {
    startTime: formatMinutes(startMinutes),
    endTime: endMinutes === undefined ? null : formatMinutes(endMinutes),
  };
}
