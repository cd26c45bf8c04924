import { casual, GB, type Chrono, type ParsedResult, type ParsingResult } from 'chrono-node/en';
import { tzOffset } from '@date-fns/tz';

import { getDayKey, getTimeOfDay, type DateContext, type DayKey, type TimeOfDay } from '../dates';
import type { TextRange } from '../search/searchText';

type Components = ParsedResult['start'];

/** A wall-clock value in the user's zone. A part that the text does not state is null. */
export interface PartialDateTime {
  day: DayKey | null;
  time: TimeOfDay | null;
}

export interface DatePhrase extends TextRange {
  from: PartialDateTime;
  to: PartialDateTime | null;
}

const TIMES_BY_TAG: Record<string, TimeOfDay> = {
  'casualReference/morning': '09:00',
  'casualReference/afternoon': '15:00',
  'casualReference/evening': '19:00',
  'casualReference/tonight': '20:00',
};
const LEADING_PREPOSITION = /\b(?:due (?:by |on |at )?|by |on |at |from |until )$/i;
const LAST_ASSUMED_PM_HOUR = 6;

/** Rejects matches that are ordinary words in a title, such as "Buy sun cream" or "Movie night". */
function isIntendedAsDate(result: ParsingResult, text: string): boolean {
  const phrase = result.text.trim().toLowerCase();
  const before = text.slice(0, result.index);
  const after = text.slice(result.index + result.text.length);
  const hasDateContext = LEADING_PREPOSITION.test(before) || /^\s+(at\s+)?\d/i.test(after);

  if (/^['’]s\b/i.test(after) || /^(now|weekend|weekday)$/.test(phrase)) return false;
  if (/^(sun|sat|wed)$/.test(phrase)) return hasDateContext;
  if (/^\d+\/\d+$/.test(phrase)) return hasDateContext || after.trim() === '';
  if (/^(morning|afternoon|evening|night)$/.test(phrase)) return /(day|tomorrow)\s*$/i.test(before);
  if (result.tags().has('parser/ENMonthNameParser')) return false;
  if (result.tags().has('result/relativeDate')) return /\b(in|next|after|from)\b/.test(phrase);
  return true;
}

/** "At 3" means 15:00; "03:00" and "3am" do not. */
function assumeAfternoon(result: ParsingResult): ParsingResult {
  const { start, end } = result;
  const hour = start.get('hour') ?? 0;
  const isAmbiguous =
    start.isCertain('hour') && !start.isCertain('meridiem') && !/\b0\d|am\b/i.test(result.text);
  if (!isAmbiguous || hour < 1 || hour > LAST_ASSUMED_PM_HOUR) return result;

  start.assign('hour', hour + 12);
  const endHour = end?.get('hour') ?? 12;
  if (endHour < 12) end?.assign('hour', endHour + 12);
  return result;
}

function createParser(base: Chrono): Chrono {
  const parser = base.clone();
  // It runs first, before chrono merges neighbouring matches and moves past ones forward.
  parser.refiners.unshift({
    refine: ({ text }, results) =>
      results.filter((result) => isIntendedAsDate(result, text)).map(assumeAfternoon),
  });
  return parser;
}

const monthFirstParser = createParser(casual);
const dayFirstParser = createParser(GB);

function readComponents(components: Components): PartialDateTime {
  const formatField = (name: Parameters<Components['get']>[0]) =>
    String(components.get(name)).padStart(2, '0');
  const hasDay = (['day', 'weekday', 'month', 'year'] as const).some((name) =>
    components.isCertain(name),
  );
  const namedTime = [...components.tags()].map((tag) => TIMES_BY_TAG[tag]).find(Boolean);
  return {
    day: hasDay ? `${formatField('year')}-${formatField('month')}-${formatField('day')}` : null,
    time: components.isCertain('hour')
      ? `${formatField('hour')}:${formatField('minute')}`
      : (namedTime ?? null),
  };
}

function readInstant(components: Components, timeZone: string): PartialDateTime {
  const instant = components.date().getTime();
  return { day: getDayKey(instant, timeZone), time: getTimeOfDay(instant, timeZone) };
}

function createPhrase(result: ParsedResult, text: string, timeZone: string): DatePhrase {
  const hasOffset = result.start.isCertain('timezoneOffset');
  const isRelative = result.tags().has('result/relativeDate');
  // chrono reads words such as "get" and "cat" as zone abbreviations; only capitals count.
  const falseZone = hasOffset && !isRelative ? /\s+[A-Z]?[a-z]+$/.exec(result.text) : null;
  const readDateTime = (components: Components) =>
    hasOffset && !falseZone ? readInstant(components, timeZone) : readComponents(components);

  const preposition = LEADING_PREPOSITION.exec(text.slice(0, result.index));
  return {
    start: preposition?.index ?? result.index,
    end: result.index + (falseZone?.index ?? result.text.length),
    from: readDateTime(result.start),
    to: result.end ? readDateTime(result.end) : null,
  };
}

/** Returns the English date and time phrases of `text`, in order, read in the user's saved zone. */
export function findDatePhrases(text: string, nowMs: number, context: DateContext): DatePhrase[] {
  const instant = new Date(nowMs);
  const reference = { instant, timezone: tzOffset(context.timeZone, instant) };
  const parser = context.isMonthFirst ? monthFirstParser : dayFirstParser;
  return parser
    .parse(text, reference, { forwardDate: true })
    .map((result) => createPhrase(result, text, context.timeZone));
}
