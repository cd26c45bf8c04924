import type { Mention } from '../../api/schema.gen';
import { MAX_MENTIONS } from '../../config/items';
import { splitMentions } from './textSegments';

/** An "@" and the start of a name, ending at the caret. */
export interface MentionQuery {
  start: number;
  end: number;
  text: string;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const query = /(?:^|\s)@([^\s@]*)$/.exec(text.slice(0, caretIndex))?.[1];
  if (query === undefined) return null;
  return { start: caretIndex - query.length - 1, end: caretIndex, text: query };
}

export function insertMention(text: string, query: MentionQuery, mention: Mention): string {
  const remainder = text.slice(query.end).replace(/^ /, '');
  return `${text.slice(0, query.start)}@${mention.displayName} ${remainder}`;
}

/** Returns the candidates whose names appear in `text`. Among equal names the first candidate wins. */
export function findMentions(text: string, candidates: Mention[]): Mention[] {
  const userIds = splitMentions(text, candidates).flatMap((segment) =>
    segment.kind === 'mention' ? [segment.userId] : [],
  );
  return [...new Set(userIds)]
    .slice(0, MAX_MENTIONS)
    .flatMap((userId) => candidates.find(({ id }) => id === userId) ?? []);
}
