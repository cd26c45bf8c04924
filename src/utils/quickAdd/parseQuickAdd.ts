import type { ItemType, Recurrence } from '../../api/schema.gen';
import type { DateContext } from '../dates';
import type { TextRange } from '../search/searchText';
import { findDatePhrases, type DatePhrase } from './datePhrase';
import { DEFAULT_TIMES } from './dayParts';
import { findReferences, type ReferenceTarget } from './references';
import { findRepeatPhrases, shiftWeekdays, type RepeatPhrase } from './repeatPhrase';

export type PhraseKind = 'date' | 'repeat' | 'assignee' | 'tag';

export interface RecognizedPhrase extends TextRange {
  kind: PhraseKind;
  text: string;
  /** The member or tag of an `assignee` or `tag` phrase. */
  targetId?: string;
}

export interface ParseOptions {
  type: ItemType;
  members: ReferenceTarget[];
  tags: ReferenceTarget[];
  /** The text of the phrases that the user chose to keep as words of the title. */
  dismissedPhrases: string[];
  nowMs: number;
  dateContext: DateContext;
}

export interface ParsedQuickAdd {
  title: string;
  /** Sorted by start. */
  phrases: RecognizedPhrase[];
  date: DatePhrase | null;
  recurrence: Recurrence | null;
  /** The rule of a repeat phrase that stays in the title, since only tasks repeat. */
  unusedRecurrence: Recurrence | null;
  assigneeIds: string[];
  tagIds: string[];
}

const MASK = '\u0000';

/** Blanks `ranges` without moving any index, so that later passes cannot match inside them. */
function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + MASK.repeat(end - start) + result.slice(end),
    text,
  );
}

function extractTitle(text: string, phrases: TextRange[]): string {
  if (phrases.length === 0) return text.trim();
  return maskRanges(text, phrases)
    .replace(new RegExp(`\\s*${MASK}+`, 'g'), '')
    .replace(/^[\s,;]+|[\s,;]+$/g, '');
}

/** Returns the time of day that a phrase such as "every monday morning" states. */
function getImpliedDate(repeat: RepeatPhrase | undefined): DatePhrase | null {
  if (!repeat?.dayPart) return null;
  const from = { day: null, time: DEFAULT_TIMES[repeat.dayPart] };
  return { start: repeat.start, end: repeat.end, from, to: null, isAfterMidnight: false };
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
    /\S*(?:[@#]|:\/\/)\S*/g,
    (word) => MASK.repeat(word.length),
  );
  const repeatPhrases = findRepeatPhrases(plainText);
  // The last phrase wins, as in "Move the Monday meeting, due friday".
  const repeat = repeatPhrases.filter(isActive).at(-1);
  const dates = findDatePhrases(
    maskRanges(plainText, repeatPhrases),
    repeat?.dayPart,
    options.nowMs,
    options.dateContext,
  )
    .filter(isActive)
    .slice(-1);
  const isTask = options.type === 'task';
  // Only a task's repeat has a chip, with which the user can dismiss the implied time.
  const date = dates[0] ?? (isTask ? getImpliedDate(repeat) : null);
  const typedRule = repeat?.recurrence ?? null;
  const rule = typedRule && date?.isAfterMidnight ? shiftWeekdays(typedRule) : typedRule;

  const assignees = memberReferences.filter(isActive);
  const tags = tagReferences.filter(isActive);

  const phrases = [
    ...createPhrases('assignee', assignees),
    ...createPhrases('tag', tags),
    ...createPhrases('repeat', repeat && isTask ? [repeat] : []),
    ...createPhrases('date', dates),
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
