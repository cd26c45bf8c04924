import type { Editor } from '@tiptap/core';
import { find } from 'linkifyjs';

import { isAllowedLinkUrl } from '../src/utils/quickNotes/linkUrls';
import { createButton, createElement } from './dom';

/** Completes a typed address, such as example.com or an email address, to an allowed URL. */
function resolveLinkUrl(address: string): string | undefined {
  if (isAllowedLinkUrl(address)) return address;
  const [link] = find(address, { defaultProtocol: 'https' });
  return link?.value === address && isAllowedLinkUrl(link.href) ? link.href : undefined;
}

function getSelectedUrl(editor: Editor): string {
  return editor.getAttributes('link').href ?? '';
}

function applyLink(editor: Editor, href: string, address: string): void {
  const chain = editor.chain().focus().extendMarkRange('link');
  if (editor.state.selection.empty && !editor.isActive('link')) {
    chain.insertContent({
      type: 'text',
      text: address,
      marks: [{ type: 'link', attrs: { href } }],
    });
  } else {
    chain.setLink({ href });
  }
  chain.run();
}

/** Creates the form that adds or changes the link at the selection. It is hidden until `open`. */
export function createLinkForm(editor: Editor): { element: HTMLElement; open: () => void } {
  const input = createElement('input', {
    ariaLabel: 'Link address',
    placeholder: 'Paste or type a link',
    inputMode: 'url',
    autocapitalize: 'off',
    spellcheck: false,
  });
  const error = createElement('p', { role: 'alert', hidden: true }, [
    'Enter a web or email address, like example.com.',
  ]);
  const element = createElement('form', { className: 'link-bar link-form', hidden: true }, [
    input,
    createButton('Cancel', () => editor.commands.focus()),
    createButton('Apply', () => element.requestSubmit()),
    error,
  ]);

  element.addEventListener('submit', (event) => {
    event.preventDefault();
    const address = input.value.trim();
    const href = resolveLinkUrl(address);
    error.hidden = href !== undefined;
    if (href) applyLink(editor, href, address);
  });
  editor.on('focus', () => (element.hidden = true));

  function open(): void {
    input.value = getSelectedUrl(editor);
    error.hidden = true;
    element.hidden = false;
    input.focus();
  }

  return { element, open };
}

/** Creates the bar that shows the link under the caret, since a tap while editing only selects. */
export function createLinkPreview(
  editor: Editor,
  onOpenLink: (url: string) => void,
  onEditLink: () => void,
): HTMLElement {
  const openButton = createButton('', () => onOpenLink(getSelectedUrl(editor)));
  openButton.className = 'link-url';
  const element = createElement('div', { className: 'link-bar link-preview', hidden: true }, [
    openButton,
    createButton('Edit', onEditLink),
    createButton('Remove', () => editor.chain().focus().unsetLink().run()),
  ]);
  editor.on('transaction', () => {
    const url = getSelectedUrl(editor);
    element.hidden = url === '' || !editor.isFocused;
    openButton.textContent = url;
    openButton.ariaLabel = `Open ${url}`;
  });
  return element;
}
