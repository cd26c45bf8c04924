import {
  casual,
  GB,
  Meridiem,
  type Chrono,
  type ParsedResult,
  type Parser,
  type ParsingResult,
} from 'chrono-node/en';
import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';

import type { DateContext } from '../dates';
import { isDateToken, isItemDate, PHRASE_BOUNDARY } from './dateFilters';
import { resolveHour } from './dayParts';
import { WEEKDAY } from './repeatPhrase';

/** Tags a time typed without AM or PM: "at 3" and "3:05", but not "03:00" or "15:00". */
export const AMBIGUOUS_HOUR_TAG = 'quickAdd/ambiguousHour';
/** Tags the end of a range such as "9 to 5", which names no day of its own. */
export const TIME_RANGE_END_TAG = 'quickAdd/timeRangeEnd';

const MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH = 62;
const NUMERIC_DATE = /\d\/\d|\d[.-]\d+[.-]\d/;

/** Reads "on the 15th" and "friday 19th" as the next day with that number. */
const dayOfMonthParser: Parser = {
  pattern: () =>
    new RegExp(`\\b(?:(?:on|by|due) the|${WEEKDAY},?(?: the)?) (\\d\\d?)(?:st|nd|rd|th)\\b`, 'i'),
  extract: ({ text, reference }, { 0: phrase, 1: dayOfMonth, index = 0 }) => {
    if (!PHRASE_BOUNDARY.test(text.slice(index + phrase.length))) return null;
    const today = reference.getDateWithAdjustedTimezone();
    const date = Array.from({ length: MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH }, (_, dayCount) =>
      addDays(today, dayCount),
    ).find((candidate) => candidate.getDate() === Number(dayOfMonth));
    if (!date) return null;
    return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
  },
};

/** chrono reads "5pm to 19" in "17 April 5pm to 19 April" as a range of times. */
function removeFalseRangeEnd(result: ParsingResult, results: ParsingResult[]): ParsingResult {
  const endIndex = result.index + result.text.length;
  const overlapsNextDate = results.some(
    ({ start, index, text }) =>
      start.isCertain('month') && index < endIndex && index + text.length > endIndex,
  );
  if (!result.end || !result.start.isOnlyTime() || !overlapsNextDate) return result;

  result.text = result.text.replace(/\s*(?:[-–]|to|until|till|through)\s*\d+$/i, '');
  result.end = undefined;
  return result;
}

function tagTime(result: ParsingResult): ParsingResult {
  const { start, end, text } = result;
  if (!start.isOnlyTime()) return result;

  end?.addTag(TIME_RANGE_END_TAG);
  const startsWithTwelveHourValue = /^\D*([1-9]|1[0-2])(?!\d)/.test(text);
  const hasMeridiem = /\d\s*[ap](\.?m|\b)/i.test(text);
  if (startsWithTwelveHourValue && !hasMeridiem) {
    const hour = resolveHour(start.get('hour') ?? 0);
    start.assign('hour', hour).assign('meridiem', hour < 12 ? Meridiem.AM : Meridiem.PM);
    start.addTag(AMBIGUOUS_HOUR_TAG);
  }
  return result;
}

function createParser(base: Chrono): Chrono {
  const parser = base.clone();
  parser.parsers.push(dayOfMonthParser);
  // It runs first, before chrono merges neighbouring matches and moves past ones forward.
  parser.refiners.unshift({
    refine: ({ text }, results) =>
      results
        .filter((result) => isDateToken(result, text))
        .map((result) => tagTime(removeFalseRangeEnd(result, results))),
  });
  return parser;
}

const monthFirstParser = createParser(casual);
const dayFirstParser = createParser(GB);

/** Returns chrono's matches in `text` that can be an item's date. */
export function parseDates(text: string, nowMs: number, context: DateContext): ParsedResult[] {
  const instant = new Date(nowMs);
  const reference = { instant, timezone: tzOffset(context.timeZone, instant) };
  // Only numeric dates need dayFirstParser, which reads "March 15" as the year 2015.
  const isDayFirst = !context.isMonthFirst && NUMERIC_DATE.test(text);
  return (isDayFirst ? dayFirstParser : monthFirstParser)
    .parse(text, reference, { forwardDate: true })
    .filter((result) => isItemDate(result, text));
}
