import type { ParsedResult } from 'chrono-node/en';

export const LEADING_PREPOSITION = /\b(?:due (?:by |on |at )?|(?:by|on) (?:the )?|at |from )$/i;
/** Matches the text after a phrase unless a word continues it, as in "at 3 flats". */
export const PHRASE_BOUNDARY =
  /^\s*(?:$|[^\s\w]|\d|(?:at|about|and|by|for|from|in|on|to|until|with)\b)/i;

function splitText(result: ParsedResult, text: string) {
  return {
    before: text.slice(0, result.index),
    phrase: result.text.replace(/^[\s,(]+|[\s,)]+$/g, '').toLowerCase(),
    after: text.slice(result.index + result.text.length),
  };
}

/** Rejects a single match that is an ordinary word or number: "Buy sun cream", "Book room 12". */
export function isDateToken(result: ParsedResult, text: string): boolean {
  const { before, phrase, after } = splitText(result, text);
  const hasPreposition = LEADING_PREPOSITION.test(before);
  const precedesTime = /^\s+(at\s+)?\d/i.test(after);

  if (/^(\s*['’]s\b|\.com\b)/i.test(after) || /[$€£]$/.test(before)) return false;
  if (/^(now|weekend|weekday|24\/7)$/.test(phrase)) return false;
  if (/^\d+(\.\d+)?$/.test(phrase)) {
    const followsDay = /(day|tomorrow)\s+$/i.test(before);
    return hasPreposition || (followsDay && PHRASE_BOUNDARY.test(after));
  }
  if (/^on (sun|sat|wed)$/.test(phrase)) return PHRASE_BOUNDARY.test(after);
  if (/^(sun|sat|wed)$/.test(phrase)) {
    const isInRange = /(-|\bto )$/i.test(before) || /^(-| to )/i.test(after);
    const isWord =
      /\bthe $/i.test(before) || /^SAT/.test(result.text) || !PHRASE_BOUNDARY.test(after);
    return !isWord && (hasPreposition || precedesTime || isInRange);
  }
  if (/^\d+\/\d+$/.test(phrase)) {
    if (/\b(part|page|step) $/i.test(before)) return false;
    return hasPreposition || precedesTime || after.trim() === '';
  }
  if (result.tags().has('parser/ENMonthNameParser')) return false;
  if (/ (quarter|seconds?|secs?|m)$|^this (week|month|year)$/.test(phrase)) return false;
  if (result.tags().has('result/relativeDate')) return /\b(in|next|after|from)\b/.test(phrase);
  return true;
}

/** Rejects a merged phrase that does not name the item's own date: "notes from last friday". */
export function isItemDate(result: ParsedResult, text: string): boolean {
  const { before, phrase, after } = splitText(result, text);

  if (/\b(yesterday|past|last (?!day))/.test(phrase)) return false;
  if (/\b(after|until|till|(days?|weeks?) before) $/i.test(before)) return false;
  if (/\bthe $/i.test(before) && !PHRASE_BOUNDARY.test(after)) return false;
  if (/^at [\d.]+$/.test(phrase)) return before === '' || PHRASE_BOUNDARY.test(after);
  if (!result.start.isCertain('weekday')) return true;

  const isHolidayName = /\b(black|cyber|easter|good) $/i.test(before);
  const isNthWeekday = /\b(first|second|third|fourth|1st|2nd|3rd|4th) $/i.test(before);
  return !isHolidayName && !isNthWeekday;
}
