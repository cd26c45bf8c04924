import type { QuickNoteContent } from '../../api/schema.gen';
import {
  assignUniqueIds,
  deriveBlockId,
  listLeaves,
  markConflict,
  removeRepeatedLeaves,
  replaceLeaves,
  type LeafBlock,
} from './blocks';
import { mergeLeaves } from './mergeLeaves';
import { mergeStructure } from './mergeStructure';
import { createParagraph, escapeText, parseBlocks, serializeBlocks } from './noteHtml';

/** A change from `base` to `content`. It can be merged into any later state of the note. */
export interface NoteEdit {
  base: QuickNoteContent;
  content: QuickNoteContent;
}

export function isSameContent(first: QuickNoteContent, second: QuickNoteContent): boolean {
  return first.title === second.title && first.contentHtml === second.contentHtml;
}

/** Appends `edit`, or extends the last of `edits` if `edit` continues from its result. */
export function appendEdit(edits: NoteEdit[], edit: NoteEdit): NoteEdit[] {
  const lastEdit = edits.at(-1);
  if (!lastEdit || !isSameContent(lastEdit.content, edit.base)) return [...edits, edit];
  return [...edits.slice(0, -1), { base: lastEdit.base, content: edit.content }];
}

/** Merges three ways by paragraph. Where both sides changed one, both versions are kept, marked. */
export function mergeNoteHtml(baseHtml: string, localHtml: string, remoteHtml: string): string {
  if (remoteHtml === baseHtml) return localHtml;
  if (localHtml === baseHtml) return remoteHtml;
  const input = {
    base: parseBlocks(baseHtml),
    local: parseBlocks(localHtml),
    remote: parseBlocks(remoteHtml),
  };
  // A leaf that each side moved into a different list or quote is in both of them.
  const merged = removeRepeatedLeaves(mergeStructure(mergeLeaves(input)));
  return serializeBlocks(assignUniqueIds(merged));
}

function createTitleCopy(title: string): LeafBlock {
  return markConflict(createParagraph(escapeText(title), deriveBlockId(title)));
}

function hasTitleCopy(html: string, title: string): boolean {
  const copy = createTitleCopy(title);
  return listLeaves(parseBlocks(html)).some(
    ({ id, inlineHtml }) => id === copy.id && inlineHtml === copy.inlineHtml,
  );
}

function replaceTitleCopy(html: string, previousTitle: string, title: string): string {
  const previousId = createTitleCopy(previousTitle).id;
  const replaceLeaf = (leaf: LeafBlock) => (leaf.id === previousId ? createTitleCopy(title) : leaf);
  return serializeBlocks(replaceLeaves(parseBlocks(html), replaceLeaf));
}

/**
 * Applies `edit` to `remote`. If both renamed the note, the remote title moves into the text, and
 * its author's further typing continues there.
 */
export function mergeNoteEdit(
  { base, content }: NoteEdit,
  remote: QuickNoteContent,
): QuickNoteContent {
  const contentHtml = mergeNoteHtml(base.contentHtml, content.contentHtml, remote.contentHtml);
  if (content.title === base.title) return { title: remote.title, contentHtml };
  if ([base.title, content.title, ''].includes(remote.title)) {
    return { title: content.title, contentHtml };
  }
  if (hasTitleCopy(contentHtml, content.title)) return { title: remote.title, contentHtml };
  if (hasTitleCopy(contentHtml, base.title)) {
    return {
      title: remote.title,
      contentHtml: replaceTitleCopy(contentHtml, base.title, content.title),
    };
  }
  return {
    title: content.title,
    contentHtml: serializeBlocks([createTitleCopy(remote.title)]) + contentHtml,
  };
}

export function mergeNoteEdits(edits: NoteEdit[], remote: QuickNoteContent): QuickNoteContent {
  return edits.reduce((content, edit) => mergeNoteEdit(edit, content), remote);
}
