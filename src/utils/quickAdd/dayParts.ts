import type { TimeOfDay } from '../dates';
import type { TextRange } from '../search/searchText';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

export interface DayPartRange extends TextRange {
  dayPart: DayPart;
}

export const DEFAULT_TIMES: Record<DayPart, TimeOfDay> = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '19:00',
  night: '20:00',
};
/** "Friday night" includes Saturday's hours up to this one. */
export const LAST_NIGHT_HOUR = 4;

const LAST_ASSUMED_PM_HOUR = 6;
const DAY_PARTS_BY_WORD = new Map<string, DayPart>([
  ['morning', 'morning'],
  ['afternoon', 'afternoon'],
  ['evening', 'evening'],
  ['night', 'night'],
  ['tonight', 'night'],
  ['midnight', 'night'],
]);
const DAY_PARTS_BY_HINT = new Map<string, DayPart>([
  ['morning', 'morning'],
  ['breakfast', 'morning'],
  ['afternoon', 'afternoon'],
  ['evening', 'evening'],
  ['dinner', 'evening'],
  ['night', 'evening'],
  ['tonight', 'evening'],
]);
const DAY_PART_PATTERN =
  /\b(?:(?:this |in the |at )?(?:morning|afternoon|evening|night)|tonight|(?:12 )?midnight)\b/gi;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
/** Matches "May 14 ", "14/5 " and a year, but not "14 May 6 ". */
const TRAILING_DATE = new RegExp(
  `(?:(?<!\\d(?:st|nd|rd|th)? )\\b${MONTH} \\d\\d?|/\\d+|\\d{4}) $`,
  'i',
);

function listWords(text: string): string[] {
  return text.toLowerCase().match(/\w+/g) ?? [];
}

function findDayPart(words: string[]): DayPart | undefined {
  return words.map((word) => DAY_PARTS_BY_WORD.get(word)).find(Boolean);
}

function getReplacement(phrase: string, textBefore: string): string {
  if (/^(this|tonight)/i.test(phrase)) return 'today';
  if (/midnight/i.test(phrase)) return '12am';
  // A number alone is not a time, but the one in "6 in the morning" is, unless it ends a date.
  const followsHour = /\d $/.test(textBefore) && !TRAILING_DATE.test(textBefore);
  if (/^(in|at) /i.test(phrase) && followsHour) return "o'clock";
  return '';
}

/**
 * Replaces the parts of the day without moving any index. chrono merges at most two of a day, a
 * part and a time, so it is given only the day and the time.
 */
export function replaceDayParts(text: string): string {
  return text
    .replace(/\b12 noon\b/gi, '12:00pm')
    .replace(/\bnoon\b/gi, '12pm')
    .replace(DAY_PART_PATTERN, (phrase, index: number) =>
      getReplacement(phrase, text.slice(0, index)).padEnd(phrase.length),
    );
}

/** Returns the parts of the day that start inside `range` or directly follow it. */
export function findAttachedDayParts(text: string, range: TextRange): DayPartRange[] {
  return [...text.matchAll(DAY_PART_PATTERN)].flatMap(({ 0: phrase, index }) => {
    const dayPart = findDayPart(listWords(phrase));
    const isAttached = index >= range.start && index <= range.end + 1;
    return dayPart && isAttached ? [{ start: index, end: index + phrase.length, dayPart }] : [];
  });
}

/**
 * Returns the part of the day that the last or first word of `title` implies ("Movie night",
 * "Morning run") for the `hour` (0–23) typed after it. Only 5 to 11 are in doubt, since "Morning
 * report review at 3" is in the afternoon.
 */
export function findTitleDayPart(title: string, hour: number): DayPart | undefined {
  if (hour % 12 < 5) return undefined;
  const words = listWords(title);
  return DAY_PARTS_BY_HINT.get(words.at(-1) ?? '') ?? DAY_PARTS_BY_HINT.get(words[0] ?? '');
}

/** Converts an hour typed without AM or PM to 0–23. With no `dayPart`, 1 to 6 are PM. */
export function resolveHour(typedHour: number, dayPart?: DayPart): number {
  const amHour = typedHour % 12;
  const pmHour = amHour + 12;
  if (!dayPart) return amHour <= LAST_ASSUMED_PM_HOUR ? pmHour : amHour;
  if (dayPart === 'morning') return amHour;
  return dayPart === 'night' && amHour <= LAST_NIGHT_HOUR ? amHour : pmHour;
}
