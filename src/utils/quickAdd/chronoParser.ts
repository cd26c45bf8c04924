// chrono computes the values of tokens. It never sees a whole line, where it reads ordinary words
// and numbers as dates.

import { casual, GB, type Chrono, type Parser } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDayKey, parseDayKey, type DayKey } from '../dates';
import { DAY_OF_MONTH, MONTH, RANGE_SEPARATOR, WEEKDAY } from './datePatterns';

const MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH = 62;
const NUMERIC_DATE = /\d[./-]\d+(?:[./-]|$| to )/;
const NEXT_WEEK_RANGE = new RegExp(`^${WEEKDAY} to ${WEEKDAY} (?:of )?next week$`);

/** Reads "15th" and "friday 19th" as the next day with that number. */
const dayOfMonthParser: Parser = {
  pattern: () => new RegExp(`(?<=^| to )(?:${WEEKDAY},? )?(\\d\\d?)(?:st|nd|rd|th)(?=$| to )`, 'i'),
  extract: ({ refDate }, [, dayOfMonth]) => {
    const date = Array.from({ length: MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH }, (_, dayCount) =>
      addDays(refDate, dayCount),
    ).find((candidate) => candidate.getDate() === Number(dayOfMonth));
    if (!date) return null;
    return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
  },
};

function createParser(base: Chrono): Chrono {
  const parser = base.clone();
  parser.parsers.push(dayOfMonthParser);
  return parser;
}

const monthFirstParser = createParser(casual);
const dayFirstParser = createParser(GB);

/** Each pattern matches a wording that chrono misreads, and its replacement is an equivalent. */
const DAY_REWRITES: [RegExp, string][] = [
  [/\bthe /g, ''],
  [/\bweds\b/g, 'wed'],
  [/^a week (?:on )?(?!from|after)/g, 'a week from '],
  // Without "this", an offset counts from the nearest such weekday, which can be in the past.
  [new RegExp(`(from|after) (${WEEKDAY})`, 'g'), '$1 this $2'],
  [new RegExp(`next week,? (?:on )?(${WEEKDAY})`, 'g'), '$1 next week'],
  // "june 5–7" becomes "june 5 to 7".
  [new RegExp(`(${MONTH}\\.? ?${DAY_OF_MONTH})${RANGE_SEPARATOR}`, 'g'), '$1 to '],
  // "april 30 to 2 may" becomes "april 30 to may 2".
  [
    new RegExp(`(${MONTH}\\.? ?${DAY_OF_MONTH} to )(${DAY_OF_MONTH})(?: of |[ -]?)(${MONTH})`, 'g'),
    '$1$3 $2',
  ],
];

function normalizeDayText(text: string): string {
  return DAY_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
}

/** Returns the first such day from `referenceDay` on, and the last day of a range "a to b". */
export function parseDays(text: string, referenceDay: DayKey, isMonthFirst: boolean) {
  const dayText = normalizeDayText(text);
  // Only numeric dates need dayFirstParser, which reads "March 15" as the year 2015.
  const parser = !isMonthFirst && NUMERIC_DATE.test(dayText) ? dayFirstParser : monthFirstParser;
  const [result] = parser.parse(dayText, parseDayKey(referenceDay), { forwardDate: true });
  if (!result) return null;
  const start = result.start.date();
  const end = result.end?.date();
  // chrono applies the week of "wed to fri next week" to the end only.
  const isWeekEarly =
    end && NEXT_WEEK_RANGE.test(dayText) && differenceInCalendarDays(end, start) > daysInWeek;
  return {
    firstDay: formatDayKey(isWeekEarly ? addDays(start, daysInWeek) : start),
    lastDay: end ? formatDayKey(end) : null,
    isWeekday: result.start.isCertain('weekday') && !result.start.isCertain('day'),
  };
}

/** Returns the length of a duration such as "in 2 hours". */
export function parseDurationMs(text: string): number {
  const durationText = text.replace(/a half$/i, '30 minutes');
  // chrono adds to the device's wall clock, which has no DST transition at the epoch.
  return casual.parseDate(durationText, new Date(0))?.getTime() ?? 0;
}

/** Returns the UTC offset in minutes that a name such as "ET" has on `day`, or null if unknown. */
export function parseZoneOffset(name: string, day: DayKey): number | null {
  const [result] = casual.parse(`12:00 ${name}`, parseDayKey(day));
  return result?.start.isCertain('timezoneOffset') ? result.start.get('timezoneOffset') : null;
}
