import type { Recurrence } from '../../api/schema.gen';
import type { TextRange } from '../search/searchText';
import { findDatePhrases, selectDatePhrases, type DatePhrase } from './datePhrase';
import type { DateOptions } from './dateTokens';
import { findTitleDayPart } from './dayParts';
import { MASK, maskRanges } from './maskRanges';
import { parseDate, type ParsedDate } from './parseDate';
import { findReferences, type ReferenceTarget } from './references';
import {
  findRepeatPhrases,
  qualifyStartDay,
  shiftWeekdays,
  type RepeatPhrase,
} from './repeatPhrase';

/** A `day` and a `time` are the two halves of a date that other words separate. */
export type PhraseKind = 'date' | 'day' | 'time' | 'repeat' | 'assignee' | 'tag';

export interface RecognizedPhrase extends TextRange {
  kind: PhraseKind;
  text: string;
  /** The member or tag of an `assignee` or `tag` phrase. */
  targetId?: string;
}

export interface ParseOptions extends DateOptions {
  members: ReferenceTarget[];
  tags: ReferenceTarget[];
  /** The text of the phrases that the user chose to keep as words of the title. */
  dismissedPhrases: string[];
}

export interface ParsedQuickAdd {
  title: string;
  /** Sorted by start. */
  phrases: RecognizedPhrase[];
  date: ParsedDate | null;
  recurrence: Recurrence | null;
  /** The rule of a repeat phrase that stays in the title, since only tasks repeat. */
  unusedRecurrence: Recurrence | null;
  assigneeIds: string[];
  tagIds: string[];
}

/** Removes `phrases`, with the brackets and separators that they leave behind. */
function extractTitle(text: string, phrases: TextRange[]): string {
  if (phrases.length === 0) return text.trim();
  return maskRanges(text, phrases)
    .replace(new RegExp(`\\s*(?:\\(${MASK}+\\)|${MASK}+)`, 'g'), '')
    .replace(/^(?:[\s,;]|[:–-]\s)+|(?:[\s,;:]|\s[–-])+$/g, '');
}

function readDate(
  phrases: DatePhrase[],
  repeat: RepeatPhrase | undefined,
  title: string,
  options: DateOptions,
): ParsedDate | null {
  // Only a task's repeat has a chip, with which the user can dismiss the implied time.
  if (phrases.length === 0 && !(repeat?.dayPart && options.type === 'task')) return null;
  const [first, second] = phrases;
  const from = { dayPart: repeat?.dayPart, ...first?.from, ...second?.from };
  if (repeat && from.day) from.day = qualifyStartDay(from.day, repeat.recurrence);
  return parseDate(from, first?.to ?? second?.to ?? {}, findTitleDayPart(title), options);
}

/** Splits a line such as "Collect the keys friday 9am @Luis #venue" into a title and fields. */
export function parseQuickAdd(text: string, options: ParseOptions): ParsedQuickAdd {
  const getText = ({ start, end }: TextRange) => text.slice(start, end);
  const isActive = (range: TextRange) => !options.dismissedPhrases.includes(getText(range));
  const createPhrases = (kind: PhraseKind, ranges: (TextRange & { targetId?: string })[]) =>
    ranges.map(({ start, end, targetId }) => ({
      kind,
      start,
      end,
      targetId,
      text: getText({ start, end }),
    }));

  const memberReferences = findReferences(text, '@', options.members);
  const tagReferences = findReferences(text, '#', options.tags);
  // Unknown references and links stay in the title, but no date is read from them.
  const plainText = maskRanges(text, [...memberReferences, ...tagReferences]).replace(
    /\S*(?:[@#]\S|:\/\/)\S*/g,
    (word) => MASK.repeat(word.length),
  );
  const repeatPhrases = findRepeatPhrases(plainText);
  // The last phrase wins, as in "Move the Monday meeting, due friday".
  const repeat = repeatPhrases.filter(isActive).at(-1);
  const dateText = maskRanges(plainText, repeatPhrases);
  const dates = selectDatePhrases(findDatePhrases(dateText, options).filter(isActive));
  const date = readDate(dates, repeat, maskRanges(dateText, dates), options);
  const getDateKind = ({ from }: DatePhrase) => {
    if (dates.length === 1) return 'date';
    return from.day ? 'day' : 'time';
  };
  const isTask = options.type === 'task';
  const typedRule = repeat?.recurrence ?? null;
  const rule = typedRule && date?.isAfterMidnight ? shiftWeekdays(typedRule) : typedRule;

  const assignees = memberReferences.filter(isActive);
  const tags = tagReferences.filter(isActive);

  const phrases = [
    ...createPhrases('assignee', assignees),
    ...createPhrases('tag', tags),
    ...createPhrases('repeat', repeat && isTask ? [repeat] : []),
    ...dates.flatMap((phrase) => createPhrases(getDateKind(phrase), [phrase])),
  ].sort((left, right) => left.start - right.start);

  return {
    title: extractTitle(text, phrases),
    phrases,
    date,
    recurrence: isTask ? rule : null,
    unusedRecurrence: isTask ? null : rule,
    assigneeIds: [...new Set(assignees.map(({ targetId }) => targetId))],
    tagIds: [...new Set(tags.map(({ targetId }) => targetId))],
  };
}
