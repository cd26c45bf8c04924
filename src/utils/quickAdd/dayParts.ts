import type { TimeOfDay } from '../dates';
import { PHRASE_BOUNDARY } from './datePatterns';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

export const DEFAULT_TIMES: Record<DayPart, TimeOfDay> = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '19:00',
  night: '20:00',
};

const DAY_PARTS: DayPart[] = ['morning', 'afternoon', 'evening', 'night'];
const TITLE_HINT = /\b(?:(morning|breakfast)|afternoon|evening|dinner|supper|(?:to)?night)\b/gi;

/** Returns the part of the day that `text` ends with: "in the morning", "tonight". */
export function parseDayPart(text = ''): DayPart | undefined {
  return DAY_PARTS.find((dayPart) => text.toLowerCase().endsWith(dayPart));
}

/**
 * Returns the half of the day that `title` is about. The word must start the title or end a noun
 * phrase: "Morning run" and "Team dinner with Ana", but not "Buy dinner plates".
 */
export function findTitleDayPart(title: string): DayPart | undefined {
  const hint = [...title.matchAll(TITLE_HINT)].findLast(
    ({ 0: word, index }) =>
      !/\w/.test(title.slice(0, index)) || PHRASE_BOUNDARY.test(title.slice(index + word.length)),
  );
  return hint && (hint[1] ? 'morning' : 'evening');
}
