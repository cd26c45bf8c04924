import type { ItemType } from '../../api/schema.gen';
import type { DateContext } from '../dates';
import type { TextRange } from '../search/searchText';
import { parseDays, parseZoneOffset } from './chronoParser';
import { DAY, DAY_PART, DURATION, PHRASE_BOUNDARY, RANGE_SEPARATOR, TIME } from './datePatterns';
import { maskRanges } from './maskRanges';

export interface DateOptions {
  type: ItemType;
  nowMs: number;
  dateContext: DateContext;
}

export type TokenKind = 'day' | 'duration' | 'time' | 'dayPart' | 'zone';

/** Its range includes `preposition`, and its `text` does not. */
export interface DateToken extends TextRange {
  kind: TokenKind;
  text: string;
  preposition: string;
}

interface TokenContext {
  before: string;
  after: string;
  /** Directly, or with one token between, as the zone of "3pm friday EST" does. */
  followsTime: boolean;
  followsToken: boolean;
  precedesToken: boolean;
  isRangeEnd: boolean;
}

const PREPOSITION =
  /(?:\b(?:due(?: by| on| at)?|starting(?: on| at| from)?|at(?: around| about)?|around|(?<!\b(?:day|week)s? )before|between|by|from|on)|@) $/i;

const ZONE = '[A-Z]{2,5}(?:[+-]\\d\\d?(?::\\d\\d)?)?';
const RANGE_GAP = new RegExp(`^${RANGE_SEPARATOR}$`, 'i');

/** Matches whole words only: not in "$5.30", "5%", "Monday’s" or "monday.com". */
function createTokenPattern(source: string, flags = 'gi'): RegExp {
  return new RegExp(
    `(?<![\\w$€£+]|\\d[.:,/]|(?:UTC|GMT)-)${source}(?![\\w%°€]|['’./]\\w|[:,]\\d)`,
    flags,
  );
}

/** In order of precedence: the "14" of "14 May" is not a time. */
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ['day', createTokenPattern(DAY)],
  ['duration', createTokenPattern(DURATION)],
  ['time', createTokenPattern(TIME)],
  ['dayPart', createTokenPattern(`(?:in the |at )?${DAY_PART}`)],
  ['zone', createTokenPattern(`(?:${ZONE}|\\(${ZONE}\\))`, 'g')],
];

/** Whether the gap before `right` is only spaces, a comma, a dash or, before a time, "after". */
export function areAdjacent(text: string, left?: TextRange, right?: DateToken): boolean {
  if (!left || !right) return false;
  const gap = text.slice(left.end, right.start);
  return /^[\s,]*[-–]?\s*$/.test(gap) || (right.kind === 'time' && /^ after $/i.test(gap));
}

/** Whether only a dash or a word such as "to" separates two ranges of `text`. */
export function areRangeEnds(text: string, left?: TextRange, right?: TextRange): boolean {
  return !!left && !!right && RANGE_GAP.test(text.slice(left.end, right.start));
}

/** Rejects a match that has no value: "31 February", or "SPF" as a zone. */
function hasValue({ kind, text }: DateToken, { today, isMonthFirst }: DateContext): boolean {
  if (kind === 'day') return parseDays(text, today, isMonthFirst) !== null;
  return kind !== 'zone' || parseZoneOffset(text, today) !== null;
}

function matchTokens(text: string): DateToken[] {
  const tokens: DateToken[] = [];
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    for (const { 0: match, index } of maskRanges(text, tokens).matchAll(pattern)) {
      const preposition = PREPOSITION.exec(text.slice(0, index))?.[0].toLowerCase() ?? '';
      const start = index - preposition.length;
      tokens.push({ kind, text: match, preposition, start, end: index + match.length });
    }
  }
  return tokens.sort((left, right) => left.start - right.start);
}

/** Rejects a day that is an ordinary word or a fraction: "Buy sun cream", "Buy 3/4 inch pipe". */
function isDay({ text, preposition }: DateToken, context: TokenContext): boolean {
  const { before, after, followsToken, precedesToken, isRangeEnd } = context;
  const isShortWeekday = /^(sun|sat|weds?)$/i.test(text);
  if (!isShortWeekday && !/^\d+\/\d+$/.test(text)) return true;
  if (/^(SAT|24\/7)$/.test(text) || /\b(the|part|page|step) $/i.test(before)) return false;

  if (precedesToken || isRangeEnd) return true;
  if (preposition || followsToken) return !isShortWeekday || PHRASE_BOUNDARY.test(after);
  // "Haircut sat" ends with a day, and "Get some sun" with a noun.
  return after.trim() === '' && !/^sun$/i.test(text);
}

/** Rejects a number that nothing marks as a time: "Book room 12", "Look at 3 flats". */
function isTime({ text, preposition }: DateToken, context: TokenContext, isEvent: boolean) {
  const { before, after, followsToken, precedesToken } = context;
  if (/:|m\b|noon|mid|clock/i.test(text)) return true;
  if (precedesToken && /^ (in the|at night)\b/i.test(after)) return true;

  const isTimeRange = /[^\d.]/.test(text) && (isEvent || /from|between/.test(preposition));
  const endsPhrase = precedesToken || PHRASE_BOUNDARY.test(after);
  if (/\bat |@/.test(preposition)) return endsPhrase || followsToken || before === '';
  if (followsToken || isTimeRange) return endsPhrase;
  return precedesToken && /by|before|around|from/.test(preposition);
}

function isDateToken(token: DateToken, context: TokenContext, isEvent: boolean): boolean {
  switch (token.kind) {
    case 'day':
      return isDay(token, context);
    case 'time':
      return isTime(token, context, isEvent);
    case 'dayPart':
      return context.followsToken || /^(in|at) /i.test(token.text);
    case 'zone':
      return context.followsTime;
    case 'duration':
      return true;
  }
}

/** Returns the words of `text` that state a day or a time, in order. */
export function findDateTokens(text: string, options: DateOptions): DateToken[] {
  const candidates = matchTokens(text).filter((token) => hasValue(token, options.dateContext));
  const tokens: DateToken[] = [];

  candidates.forEach((token, index) => {
    const previous = tokens.at(-1);
    const next = candidates[index + 1];
    const followsToken = areAdjacent(text, previous, token);
    const context = {
      before: text.slice(0, token.start),
      after: text.slice(token.end),
      followsToken,
      followsTime: followsToken && tokens.slice(-2).some(({ kind }) => kind === 'time'),
      precedesToken: areAdjacent(text, token, next),
      isRangeEnd: areRangeEnds(text, previous, token) || areRangeEnds(text, token, next),
    };
    if (isDateToken(token, context, options.type === 'event')) tokens.push(token);
  });
  return tokens;
}
