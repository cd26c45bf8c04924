import type { Recurrence, RecurrenceFrequency } from '../../api/schema.gen';
import { MAX_RECURRENCE_INTERVAL } from '../../config/items';
import {
  addDaysToKey,
  addMonthsToKey,
  getMonthStart,
  getWeekdayIndex,
  listDays,
  type DayKey,
} from '../dates';
import type { TextRange } from '../search/searchText';
import { DAY_PART, WEEKDAY as SINGULAR_WEEKDAY } from './datePatterns';
import { parseDayPart, type DayPart } from './dayParts';

export interface RepeatPhrase extends TextRange {
  recurrence: Recurrence;
  /** As in "every monday morning". */
  dayPart?: DayPart;
}

const ISO_WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const FREQUENCIES_BY_UNIT: Record<string, RecurrenceFrequency> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

const WEEKDAY = `${SINGULAR_WEEKDAY}s?\\b`;
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:,? and |, ?| & |/| )${WEEKDAY})*`;
const WEEKDAY_RANGE = `${WEEKDAY}(?: ?[-–] ?| to | through )${WEEKDAY}`;
const WEEKDAYS = `(?:weeks? on )?(?:${WEEKDAY_RANGE}|${WEEKDAY_LIST})`;
/** Matches up to the weekday of "on mondays at 6". Without a time, "open on Sundays" is no rule. */
const PLURAL_WEEKDAY_PREFIX = `(?:on )?(?=\\w+days\\b)(?=${WEEKDAYS},? (?:at |from )?\\d)`;
// "Write the weekly report" does not repeat, and no rule expresses "first monday of every month".
const REPEAT_PATTERN = new RegExp(
  `(?<!\\bof )\\b(?:every (other |\\d+ )?|${PLURAL_WEEKDAY_PREFIX})(last day(?: of the month)?|weekday|weekend|${WEEKDAYS}|(?:day|week|month|year)s?|${DAY_PART})(?: (?:in the |at )?${DAY_PART})?\\b`,
  'gi',
);

/** Returns the sorted ISO weekdays of a list such as "mon, thu" or a range such as "fri-mon". */
function parseWeekdays(text: string): number[] {
  const namedWeekdays = (text.match(new RegExp(WEEKDAY, 'g')) ?? []).map(
    (name) => ISO_WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) + 1,
  );
  const [first = 1, last = first] = namedWeekdays;
  const isRange = new RegExp(WEEKDAY_RANGE).test(text);
  const countDaysFromFirst = (weekday: number) => (weekday - first + 7) % 7;
  return [1, 2, 3, 4, 5, 6, 7].filter((weekday) =>
    isRange
      ? countDaysFromFirst(weekday) <= countDaysFromFirst(last)
      : namedWeekdays.includes(weekday),
  );
}

function parseRule(unit: string, interval: number): Recurrence {
  const frequency = FREQUENCIES_BY_UNIT[unit.replace(/s$/, '')];
  if (frequency) return { frequency, interval };
  if (parseDayPart(unit)) return { frequency: 'daily', interval };
  if (unit.startsWith('last day')) return { frequency: 'monthly', interval, lastDayOfMonth: true };
  if (unit === 'weekday') return { frequency: 'weekly', interval, weekdays: [1, 2, 3, 4, 5] };
  if (unit === 'weekend') return { frequency: 'weekly', interval, weekdays: [6, 7] };
  return { frequency: 'weekly', interval, weekdays: parseWeekdays(unit) };
}

/** Finds phrases such as "every monday", "every other week" and "every 3 days". */
export function findRepeatPhrases(text: string): RepeatPhrase[] {
  return [...text.matchAll(REPEAT_PATTERN)].flatMap((match) => {
    const [phrase, count = '1', unit = ''] = match;
    const interval = /other/i.test(count) ? 2 : Number(count);
    if (interval < 1 || interval > MAX_RECURRENCE_INTERVAL) return [];
    const recurrence = parseRule(unit.toLowerCase(), interval);
    const dayPart = parseDayPart(phrase);
    return [{ start: match.index, end: match.index + phrase.length, recurrence, dayPart }];
  });
}

/** Returns `recurrence` with each weekday moved to the next one, for a time after midnight. */
export function shiftWeekdays(recurrence: Recurrence): Recurrence {
  const weekdays = recurrence.weekdays?.map((weekday) => (weekday % 7) + 1).sort();
  return weekdays ? { ...recurrence, weekdays } : recurrence;
}

/**
 * Returns `dayText` as the start of `recurrence`. "Next week" alone is seven days from today, which
 * would skip the rule's earlier weekdays, so it gets the first of them: "mon next week".
 */
export function qualifyStartDay(dayText: string, { weekdays = [] }: Recurrence): string {
  const [firstWeekday] = weekdays;
  if (!firstWeekday || dayText.toLowerCase() !== 'next week') return dayText;
  return `${ISO_WEEKDAY_PREFIXES[firstWeekday - 1]} ${dayText}`;
}

/** Returns the first day on or after `earliestDay` that `recurrence` selects. */
export function getFirstOccurrenceDay(recurrence: Recurrence, earliestDay: DayKey): DayKey {
  if (recurrence.lastDayOfMonth) {
    return addDaysToKey(addMonthsToKey(getMonthStart(earliestDay), 1), -1);
  }
  const isSelected = (day: DayKey) => recurrence.weekdays?.includes(getWeekdayIndex(day) || 7);
  return listDays(earliestDay, 7).find(isSelected) ?? earliestDay;
}
