import type { QuickNoteContent } from '../../src/api/schema.gen';
import { isContainer, replaceLeaves, type Block } from '../../src/utils/quickNotes/blocks';
import { mergeNoteEdits, type NoteEdit } from '../../src/utils/quickNotes/mergeNoteEdit';
import { parseBlocks, serializeBlocks } from '../../src/utils/quickNotes/noteHtml';

export const EMPTY_CONTENT: QuickNoteContent = { title: '', contentHtml: '' };

/** Returns the paragraphs that `edits` add or change, and the title only if they change it. */
export function extractChangedText(edits: NoteEdit[]): QuickNoteContent {
  // A merge into an emptied note keeps exactly those paragraphs, but marks them as conflicts.
  const { title, contentHtml } = mergeNoteEdits(edits, EMPTY_CONTENT);
  const blocks = replaceLeaves(parseBlocks(contentHtml), (leaf) => ({ ...leaf, attributes: {} }));
  const isBlankLine = (block: Block) => !isContainer(block) && block.inlineHtml === '';
  return { title, contentHtml: serializeBlocks(blocks.filter((block) => !isBlankLine(block))) };
}
