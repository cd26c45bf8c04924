import type { TextRange } from '../search/searchText';
import { PHRASE_BOUNDARY } from './datePatterns';
import {
  areAdjacent,
  areRangeEnds,
  findDateTokens,
  type DateOptions,
  type TokenKind,
} from './dateTokens';

/** The typed text of each part of a date. */
export type DateWords = Partial<Record<TokenKind, string>>;

/** Adjacent tokens, such as "friday night at 9". */
export interface DatePhrase extends TextRange {
  from: DateWords;
  /** The end of a range, such as "friday 5pm to sunday 3pm". */
  to?: DateWords;
}

/** Precedes a date that is not the item's own: "last friday", "Black Friday", "every 2nd tuesday". */
const EXCLUDED_PREFIX =
  /\b(?:after|every|until|till|(?:days?|weeks?) before|last|past|yesterday(?: \w+)?) $/i;
const EXCLUDED_WEEKDAY_PREFIX =
  /\b(?:black|cyber|easter|good|first|second|third|fourth|1st|2nd|3rd|4th) $/i;

function groupTokens(text: string, options: DateOptions): DatePhrase[] {
  const phrases: DatePhrase[] = [];
  for (const token of findDateTokens(text, options)) {
    const phrase = phrases.at(-1);
    if (phrase && !phrase.from[token.kind] && areAdjacent(text, phrase, token)) {
      phrase.from[token.kind] = token.text;
      phrase.end = token.end;
    } else {
      phrases.push({ start: token.start, end: token.end, from: { [token.kind]: token.text } });
    }
  }
  return phrases;
}

/** A day ends a range that starts with a day, and a time alone one that starts with a time. */
function canFormRange(from: DateWords, to: DateWords): boolean {
  return Boolean(to.day ? from.day : to.time && (from.time ?? from.dayPart));
}

function joinRanges(text: string, phrases: DatePhrase[]): DatePhrase[] {
  const joinedPhrases: DatePhrase[] = [];
  for (const phrase of phrases) {
    const previous = joinedPhrases.at(-1);
    if (
      previous &&
      canFormRange(previous.from, phrase.from) &&
      areRangeEnds(text, previous, phrase)
    ) {
      previous.to = phrase.from;
      previous.end = phrase.end;
    } else {
      joinedPhrases.push({ ...phrase });
    }
  }
  return joinedPhrases;
}

function isItemDate(text: string, { start, end, from }: DatePhrase): boolean {
  const before = text.slice(0, start);
  if (!from.day && !from.time && !from.duration) return false;
  if (EXCLUDED_PREFIX.test(before)) return false;
  if (EXCLUDED_WEEKDAY_PREFIX.test(before) && /^\w+day\b/i.test(text.slice(start))) return false;
  // In "the monday report" the date describes a noun.
  return !/\bthe $/i.test(before) || PHRASE_BOUNDARY.test(text.slice(end));
}

/** Returns the English date and time phrases of `text`, in order. */
export function findDatePhrases(text: string, options: DateOptions): DatePhrase[] {
  return joinRanges(text, groupTokens(text, options)).filter((phrase) => isItemDate(text, phrase));
}

/** Returns the last phrase, and the one before it if one has only a day and the other only a time. */
export function selectDatePhrases(phrases: DatePhrase[]): DatePhrase[] {
  const lastPhrases = phrases.slice(-2);
  const hasDayOnly = lastPhrases.some(({ from }) => from.day && !from.time);
  const hasTimeOnly = lastPhrases.some(({ from }) => from.time && !from.day);
  return hasDayOnly && hasTimeOnly ? lastPhrases : phrases.slice(-1);
}
