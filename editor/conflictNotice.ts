import { findChildren, type Editor, type NodeWithPos } from '@tiptap/core';

import { CONFLICT_ATTRIBUTE } from '../src/utils/quickNotes/blocks';
import { createButton, createElement } from './dom';

function findConflicts(editor: Editor): NodeWithPos[] {
  return findChildren(editor.state.doc, (node) => node.attrs.isConflict === true);
}

function clearConflictMarkers(editor: Editor): void {
  const transaction = editor.state.tr;
  for (const { pos } of findConflicts(editor))
    transaction.setNodeAttribute(pos, 'isConflict', false);
  editor.view.dispatch(transaction);
}

/** Creates the warning that an editor sees while the note has paragraphs marked as conflicts. */
export function createConflictNotice(editor: Editor): HTMLElement {
  const getFirstConflict = () => editor.view.dom.querySelector(`[${CONFLICT_ATTRIBUTE}]`);
  const element = createElement(
    'div',
    { className: 'notice conflict-notice', role: 'alert', hidden: true },
    [
      createElement('p', {}, ['Two people changed the same text. Both versions are kept.']),
      createButton('Show', () => getFirstConflict()?.scrollIntoView({ block: 'center' })),
      createButton('Done', () => clearConflictMarkers(editor)),
    ],
  );
  editor.on('update', () => (element.hidden = getFirstConflict() === null));
  return element;
}
