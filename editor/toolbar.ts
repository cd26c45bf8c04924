import type { Editor } from '@tiptap/core';

import { createButton, createElement } from './dom';
import { createIcon, type IconName } from './icons';
import { actionGroups, type ToolbarAction } from './toolbarActions';

function createIconButton(icon: IconName, label: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(createButton(createIcon(icon), onClick), { ariaLabel: label, title: label });
}

function createActionButton(editor: Editor, action: ToolbarAction): HTMLButtonElement {
  const { icon, label, format, addCommand } = action;
  const button = createIconButton(icon, label, () =>
    addCommand(editor.chain().focus(), editor).run(),
  );
  function updateState(): void {
    if (format) button.ariaPressed = String(editor.isActive(...format));
    else button.disabled = !addCommand(editor.can().chain(), editor).run();
  }
  updateState();
  editor.on('transaction', updateState);
  return button;
}

export function createToolbar(editor: Editor, onEditLink: () => void): HTMLElement {
  const groups = actionGroups.map((actions) =>
    createElement(
      'div',
      {},
      actions.map((action) => createActionButton(editor, action)),
    ),
  );
  groups.at(-1)?.prepend(createIconButton('link', 'Link', onEditLink));
  return createElement(
    'div',
    { className: 'toolbar', role: 'toolbar', ariaLabel: 'Formatting' },
    groups,
  );
}
