import { createDocument, findChildren, type Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Selection, TextSelection, type Transaction } from '@tiptap/pm/state';
import { LCS, type ILCSResult } from 'node-diff3';

import { parseBlocks, serializeBlocks } from '../src/utils/quickNotes/noteHtml';
import { REMOTE_CHANGE_KEY } from './extensions';

function patchText(transaction: Transaction, current: Node, target: Node, position: number): void {
  const start = current.content.findDiffStart(target.content);
  const end = current.content.findDiffEnd(target.content);
  if (start === null || end === null) return;
  // The common prefix and suffix overlap when a repeated character was added or removed.
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  const replacement = target.content.cut(start, end.b + overlap);
  transaction.replaceWith(position + start, position + end.a + overlap, replacement);
}

/** Works from the last child to the first, so that earlier positions stay valid. */
function patchChildren(
  transaction: Transaction,
  current: Node,
  target: Node,
  position: number,
): void {
  const listKeys = (parent: Node) =>
    parent.children.map((child) => `${child.type.name} ${child.attrs.id}`);
  const childPositions: number[] = [];
  current.forEach((_child, offset) => childPositions.push(position + offset));
  const getPosition = (index: number) => childPositions[index] ?? position + current.content.size;

  let currentEnd = current.childCount;
  let targetEnd = target.childCount;
  // The chain of matches ends with the indexes -1.
  let match: ILCSResult | null = LCS(listKeys(current), listKeys(target));
  for (; match; match = match.chain) {
    const { buffer1index: currentIndex, buffer2index: targetIndex } = match;
    const insertedNodes = target.children.slice(targetIndex + 1, targetEnd);
    transaction.replaceWith(getPosition(currentIndex + 1), getPosition(currentEnd), insertedNodes);
    if (currentIndex < 0) break;
    patchNode(
      transaction,
      current.child(currentIndex),
      target.child(targetIndex),
      getPosition(currentIndex),
    );
    currentEnd = currentIndex;
    targetEnd = targetIndex;
  }
}

function patchNode(transaction: Transaction, current: Node, target: Node, position: number): void {
  if (current.eq(target)) return;
  if (!current.sameMarkup(target)) transaction.setNodeMarkup(position, undefined, target.attrs);
  const patchContent = current.isTextblock ? patchText : patchChildren;
  patchContent(transaction, current, target, position + 1);
}

/** Moves the caret along with its paragraph, if that was moved or became a conflict copy. */
function followCaretParagraph(transaction: Transaction, { $head }: Selection): void {
  const paragraph = $head.parent;
  if (paragraph.content.size === 0) return;
  if (transaction.selection.$head.parent.content.eq(paragraph.content)) return;

  const otherIds = new Set<unknown>();
  transaction.before.descendants((node) => void otherIds.add(node.attrs.id));
  otherIds.delete(paragraph.attrs.id);
  const [moved] = findChildren(
    transaction.doc,
    (node) =>
      node.isTextblock && !otherIds.has(node.attrs.id) && node.content.eq(paragraph.content),
  );
  if (!moved) return;
  transaction.setSelection(
    TextSelection.create(transaction.doc, moved.pos + 1 + $head.parentOffset),
  );
}

/**
 * Changes the document to `html` in the smallest steps, which keeps the caret, the undo history
 * and a word that the keyboard is composing.
 */
export function applyRemoteHtml(editor: Editor, html: string): void {
  const { doc, selection, storedMarks, tr: transaction } = editor.state;
  const target = createDocument(serializeBlocks(parseBlocks(html)), editor.schema, {
    preserveWhitespace: true,
  });
  if (doc.eq(target)) return;

  patchChildren(transaction, doc, target, 0);
  // ProseMirror adjusts a step that would break the schema, such as emptying a list item.
  if (!transaction.doc.eq(target)) {
    transaction.replaceWith(0, transaction.doc.content.size, target.content);
  }
  if (editor.isEmpty && !editor.isFocused)
    transaction.setSelection(Selection.atStart(transaction.doc));
  followCaretParagraph(transaction, selection);
  transaction.setStoredMarks(storedMarks);
  editor.view.dispatch(transaction.setMeta(REMOTE_CHANGE_KEY, true).setMeta('addToHistory', false));
}
