import type { ParsedResult } from 'chrono-node/en';
import { millisecondsInHour } from 'date-fns/constants';

import {
  addDaysToKey,
  addMonthsToKey,
  getDayKey,
  getTimeOfDay,
  type DateContext,
  type DayKey,
  type TimeOfDay,
} from '../dates';
import type { TextRange } from '../search/searchText';
import { AMBIGUOUS_HOUR_TAG, parseDates, TIME_RANGE_END_TAG } from './chronoParser';
import { LEADING_PREPOSITION } from './dateFilters';
import {
  DEFAULT_TIMES,
  findAttachedDayParts,
  findTitleDayPart,
  LAST_NIGHT_HOUR,
  replaceDayParts,
  resolveHour,
  type DayPart,
  type DayPartRange,
} from './dayParts';

type Components = ParsedResult['start'];

/** A wall-clock value in the user's zone. A part that the text does not state is null. */
export interface PartialDateTime {
  day: DayKey | null;
  time: TimeOfDay | null;
}

export interface DatePhrase extends TextRange {
  from: PartialDateTime;
  to: PartialDateTime | null;
  /** `from.time` is on the calendar day after `from.day`, as in "friday night at 1". */
  isAfterMidnight: boolean;
}

const RANGE_START_WITHOUT_MERIDIEM =
  /(?<![\d:])([1-9]|1[01])(:\d\d)?\s*(to|until|till|[-–])\s*12am/i;

/** Returns the stated hours of the start and the end as 0–23. */
function resolveHours({ start, end, text }: ParsedResult, dayPart: DayPart | undefined) {
  const getHour = (components?: Components | null) =>
    components?.isCertain('hour') ? components.get('hour') : null;
  const parsedHour = getHour(start);
  const endHour = getHour(end);
  if (parsedHour !== null && RANGE_START_WITHOUT_MERIDIEM.test(text)) {
    return { startHour: resolveHour(parsedHour, 'evening'), endHour };
  }
  if (parsedHour === null || !start.tags().has(AMBIGUOUS_HOUR_TAG)) {
    return { startHour: parsedHour, endHour };
  }

  const startHour = resolveHour(parsedHour, dayPart);
  if (endHour === null || endHour > 12 || !end?.tags().has(TIME_RANGE_END_TAG)) {
    return { startHour, endHour };
  }
  // "9 to 5" ends when a 12-hour clock next shows 5.
  const hourCount = (endHour - startHour + 24) % 12;
  const isFullCycle = hourCount === 0 && end.get('minute') === start.get('minute');
  return { startHour, endHour: (startHour + (isFullCycle ? 12 : hourCount)) % 24 };
}

function readWallClock(components: Components, hour: number | null): PartialDateTime {
  const padNumber = (value: number | null) => String(value).padStart(2, '0');
  const fields = (['year', 'month', 'day'] as const).map((name) => padNumber(components.get(name)));
  const hasDay =
    !components.tags().has(TIME_RANGE_END_TAG) &&
    (['day', 'weekday', 'month', 'year'] as const).some((name) => components.isCertain(name));
  return {
    day: hasDay ? fields.join('-') : null,
    time: hour === null ? null : `${padNumber(hour)}:${padNumber(components.get('minute'))}`,
  };
}

function readInstant(components: Components, hour: number | null, timeZone: string) {
  const shiftHours = hour === null ? 0 : hour - (components.get('hour') ?? 0);
  const instant = components.date().getTime() + shiftHours * millisecondsInHour;
  const isRangeEnd = components.tags().has(TIME_RANGE_END_TAG);
  return {
    day: isRangeEnd ? null : getDayKey(instant, timeZone),
    time: getTimeOfDay(instant, timeZone),
  };
}

/** chrono reads "get" in "9am get milk" and "PT" in "friday PT session" as zone abbreviations. */
function findFalseZoneIndex(result: ParsedResult): number | undefined {
  if (!result.start.isCertain('timezoneOffset') || result.tags().has('result/relativeDate')) {
    return undefined;
  }
  return (result.start.isCertain('hour') ? /\s+[A-Z]?[a-z]+$/ : /\s+\w+$/).exec(result.text)?.index;
}

/** Whether chrono moved a day that means today a year or a week ahead, as it does after noon. */
function isPostponedToday(
  { start, text }: ParsedResult,
  { from: { day, time }, isAfterMidnight }: DatePhrase,
  today: DayKey,
  currentTime: TimeOfDay,
): boolean {
  if (start.isCertain('day')) return !start.isCertain('year') && day === addMonthsToKey(today, 12);
  const isStillAhead = isAfterMidnight || (time !== null && time > currentTime);
  return day === addDaysToKey(today, 7) && isStillAhead && !/next/i.test(text);
}

/** Moves a range's `endDay` back with its start, unless it would then be past. */
function undoPostponement({ start, end }: ParsedResult, endDay: DayKey, today: DayKey): DayKey {
  if (start.isCertain('day') !== end?.isCertain('day')) return endDay;
  const earlierDay = start.isCertain('day')
    ? addMonthsToKey(endDay, -12)
    : addDaysToKey(endDay, -7);
  return earlierDay >= today ? earlierDay : endDay;
}

/** Returns each end's part of the day, as in "friday evening to sunday afternoon". */
function assignDayParts(result: ParsedResult, parts: DayPartRange[]) {
  const hasEndDay = result.end && !result.end.tags().has(TIME_RANGE_END_TAG);
  const separator = hasEndDay ? / (to|until|till|through|-|–) /i.exec(result.text) : null;
  const separatorIndex = separator ? result.index + separator.index : Infinity;
  return {
    startPart: parts.find(({ start }) => start < separatorIndex)?.dayPart,
    endPart: parts.find(({ start }) => start > separatorIndex)?.dayPart,
  };
}

function readDateTimes(result: ParsedResult, dayPart: DayPart | undefined, timeZone: string) {
  const hasZone = result.start.isCertain('timezoneOffset') && !findFalseZoneIndex(result);
  const readDateTime = (components: Components, hour: number | null): PartialDateTime =>
    hasZone ? readInstant(components, hour, timeZone) : readWallClock(components, hour);
  const { startHour, endHour } = resolveHours(result, dayPart);
  return {
    from: readDateTime(result.start, startHour),
    to: result.end ? readDateTime(result.end, endHour) : null,
    isEarlyHour: !hasZone && startHour !== null && startHour <= LAST_NIGHT_HOUR,
  };
}

function createPhrase(
  result: ParsedResult,
  text: string,
  impliedPart: DayPart | undefined,
  nowMs: number,
  { timeZone, today }: DateContext,
): DatePhrase {
  const textBefore = text.slice(0, result.index);
  const resultEnd = result.index + (findFalseZoneIndex(result) ?? result.text.length);
  const parts = findAttachedDayParts(text, { start: result.index, end: resultEnd });
  const start = LEADING_PREPOSITION.exec(textBefore)?.index ?? result.index;
  const end = Math.max(resultEnd, ...parts.map((part) => part.end));

  const { startPart = impliedPart, endPart } = assignDayParts(result, parts);
  const titlePart = findTitleDayPart(textBefore, result.start.get('hour') ?? 0);
  const { from, to, isEarlyHour } = readDateTimes(result, startPart ?? titlePart, timeZone);

  // The number in "tonight 7-9" may be a time that chrono did not read.
  if (startPart && !/^ \d/.test(text.slice(end))) from.time ??= DEFAULT_TIMES[startPart];
  if (to && endPart) to.time ??= DEFAULT_TIMES[endPart];
  const phrase = { start, end, from, to, isAfterMidnight: startPart === 'night' && isEarlyHour };
  if (isPostponedToday(result, phrase, today, getTimeOfDay(nowMs, timeZone))) {
    from.day = today;
    if (to?.day) to.day = undoPostponement(result, to.day, today);
  }
  return phrase;
}

/**
 * Returns the English date and time phrases of `text`, in order, read in the user's saved zone.
 * `impliedPart` applies to a phrase that names no part of the day.
 */
export function findDatePhrases(
  text: string,
  impliedPart: DayPart | undefined,
  nowMs: number,
  context: DateContext,
): DatePhrase[] {
  return parseDates(replaceDayParts(text), nowMs, context).map((result) =>
    createPhrase(result, text, impliedPart, nowMs, context),
  );
}
