import type { ItemType, Recurrence } from '../../api/schema.gen';
import type { DateContext } from '../dates';
import type { TextRange } from '../search/searchText';
import { addDayPartAfter, findDatePhrases, type DatePhrase } from './datePhrase';
import { findReferences, type ReferenceTarget } from './references';
import { findRepeatPhrases } from './repeatPhrase';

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
  const dateText = maskRanges(plainText, repeatPhrases);
  const datePhrases = repeatPhrases.reduce(
    (phrases, repeat) => addDayPartAfter(repeat, dateText, phrases),
    findDatePhrases(dateText, options.nowMs, options.dateContext),
  );

  const assignees = memberReferences.filter(isActive);
  const tags = tagReferences.filter(isActive);
  // The last phrase wins, as in "Move the Monday meeting, due friday".
  const lastRepeats = repeatPhrases.filter(isActive).slice(-1);
  const [repeats, unusedRepeats] = options.type === 'task' ? [lastRepeats, []] : [[], lastRepeats];
  const dates = datePhrases.filter(isActive).slice(-1);

  const phrases = [
    ...createPhrases('assignee', assignees),
    ...createPhrases('tag', tags),
    ...createPhrases('repeat', repeats),
    ...createPhrases('date', dates),
  ].sort((left, right) => left.start - right.start);

  return {
    title: extractTitle(text, phrases),
    phrases,
    date: dates[0] ?? null,
    recurrence: repeats[0]?.recurrence ?? null,
    unusedRecurrence: unusedRepeats[0]?.recurrence ?? null,
    assigneeIds: [...new Set(assignees.map(({ targetId }) => targetId))],
    tagIds: [...new Set(tags.map(({ targetId }) => targetId))],
  };
}
