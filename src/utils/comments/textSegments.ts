import { find as findLinks } from 'linkifyjs';

import type { Mention } from '../../api/schema.gen';

export type TextSegment =
  | { kind: 'text'; text: string }
  | { kind: 'link'; text: string; url: string }
  | { kind: 'mention'; text: string; userId: string };

const SAFE_URL_PATTERN = /^(https?|mailto):/i;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function findMentionAt(text: string, index: number, mentions: Mention[]): Mention | undefined {
  if (WORD_CHARACTER.test(text.charAt(index - 1))) return undefined;
  return mentions.find(
    ({ displayName }) =>
      text.startsWith(displayName, index + 1) &&
      !WORD_CHARACTER.test(text.charAt(index + 1 + displayName.length)),
  );
}

export function splitMentions(text: string, mentions: Mention[]): TextSegment[] {
  // Longest first, so that "@Ana Maria" is not read as "@Ana".
  const candidates = [...mentions].sort((a, b) => b.displayName.length - a.displayName.length);
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = index >= position && findMentionAt(text, index, candidates);
    if (!mention) continue;
    const label = `@${mention.displayName}`;
    segments.push(
      { kind: 'text', text: text.slice(position, index) },
      { kind: 'mention', text: label, userId: mention.id },
    );
    position = index + label.length;
  }
  segments.push({ kind: 'text', text: text.slice(position) });
  return segments;
}

/** Splits user text into plain text, web and mail links, and mentions. */
export function splitText(text: string, mentions: Mention[] = []): TextSegment[] {
  const links = findLinks(text, { defaultProtocol: 'https' });
  const segments: TextSegment[] = [];
  let position = 0;
  for (const link of links.filter(({ href }) => SAFE_URL_PATTERN.test(href))) {
    segments.push(...splitMentions(text.slice(position, link.start), mentions));
    segments.push({ kind: 'link', text: link.value, url: link.href });
    position = link.end;
  }
  segments.push(...splitMentions(text.slice(position), mentions));
  return segments.filter((segment) => segment.text !== '');
}
