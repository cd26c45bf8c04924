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
export const LAST_NIGHT_HOUR = 5;

const LAST_ASSUMED_PM_HOUR = 6;
const DAY_PARTS_BY_WORD = new Map<string, DayPart>([
  ['morning', 'morning'],
  ['afternoon', 'afternoon'],
  ['evening', 'evening'],
  ['night', 'night'],
  ['tonight', 'night'],
  ['midnight', 'night'],
]);
const DAY_PARTS_BY_FIRST_WORD = new Map<string, DayPart>([
  ['morning', 'morning'],
  ['breakfast', 'morning'],
  ['evening', 'evening'],
  ['dinner', 'evening'],
  ['night', 'evening'],
]);
const DAY_PART_PATTERN =
  /\b(?:(?:this |in the |at )?(?:morning|afternoon|evening|night)|tonight|(?:12 )?midnight)\b/gi;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/\w+/g) ?? [];
}

function findDayPart(words: string[]): DayPart | undefined {
  return words.map((word) => DAY_PARTS_BY_WORD.get(word)).find(Boolean);
}

function getReplacement(phrase: string, textBefore: string): string {
  if (/^(this|tonight)/i.test(phrase)) return 'today';
  if (/midnight/i.test(phrase)) return '12am';
  // A number alone is not a time, but the one in "6 in the morning" is.
  if (/^(in|at) /i.test(phrase) && /\d $/.test(textBefore)) return "o'clock";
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
 * Returns the part of the day that `title` implies for the `hour` (0–23) typed after it. Its last
 * word always counts ("Movie night"). Its first word ("Morning run", "Dinner with Sam") counts only
 * from 5 to 11, since "Morning report review at 3" is in the afternoon.
 */
export function findTitleDayPart(title: string, hour: number): DayPart | undefined {
  const words = listWords(title);
  const firstWordPart = DAY_PARTS_BY_FIRST_WORD.get(words[0] ?? '');
  return findDayPart(words.slice(-1)) ?? (hour % 12 >= 5 ? firstWordPart : undefined);
}

/** Converts an hour typed without AM or PM to 0–23. With no `dayPart`, 1 to 6 are PM. */
export function resolveHour(typedHour: number, dayPart?: DayPart): number {
  const amHour = typedHour % 12;
  const pmHour = amHour + 12;
  if (!dayPart) return amHour <= LAST_ASSUMED_PM_HOUR ? pmHour : amHour;
  if (dayPart === 'morning') return amHour;
  return dayPart === 'night' && amHour <= LAST_NIGHT_HOUR ? amHour : pmHour;
}
