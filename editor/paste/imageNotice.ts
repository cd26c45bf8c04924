import type { Editor } from '@tiptap/core';
import type { Slice } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { createButton, createElement } from '../dom';
import { hasImages } from './images';

/** Creates the warning that appears when a paste or a drop leaves an image out. */
export function createImageNotice(editor: Editor): HTMLElement {
  const element = createElement('div', { className: 'notice', role: 'alert', hidden: true }, [
    createElement('p', {}, ['Pictures were left out of the note.']),
    createButton('OK', () => (element.hidden = true)),
  ]);

  /** Returns true, which cancels the insertion, if `slice` would only erase the selected text. */
  function handleInsertion(data: DataTransfer | null, slice: Slice): boolean {
    if (!data || !hasImages(data)) return false;
    element.hidden = false;
    return slice.content.textBetween(0, slice.content.size).trim() === '';
  }

  editor.registerPlugin(
    new Plugin({
      props: {
        handlePaste: (_view, event, slice) => handleInsertion(event.clipboardData, slice),
        handleDrop: (_view, event, slice) => handleInsertion(event.dataTransfer, slice),
      },
    }),
  );
  return element;
}
