import type { ChainedCommands, Editor } from '@tiptap/core';

import { createButton, createElement } from './dom';
import { createIcon, type IconName } from './icons';

interface ToolbarAction {
  icon: IconName;
  label: string;
  addCommand: (chain: ChainedCommands, editor: Editor) => ChainedCommands;
  /** The arguments of `editor.isActive` for an action that toggles a format. */
  format?: [name: string, attributes?: { level: number }];
}

function getListItemType(editor: Editor): string {
  return editor.isActive('taskItem') ? 'taskItem' : 'listItem';
}

const historyActions: ToolbarAction[] = [
  { icon: 'undo', label: 'Undo', addCommand: (chain) => chain.undo() },
  { icon: 'redo', label: 'Redo', addCommand: (chain) => chain.redo() },
];

const markActions: ToolbarAction[] = (
  [
    ['bold', 'Bold'],
    ['italic', 'Italic'],
    ['underline', 'Underline'],
    ['strike', 'Strikethrough'],
    ['code', 'Code'],
  ] as const
).map(([name, label]) => ({
  icon: name,
  label,
  format: [name],
  addCommand: (chain) => chain.toggleMark(name),
}));

const blockActions: ToolbarAction[] = [
  {
    icon: 'heading',
    label: 'Heading',
    format: ['heading', { level: 1 }],
    addCommand: (chain) => chain.toggleHeading({ level: 1 }),
  },
  {
    icon: 'subheading',
    label: 'Subheading',
    format: ['heading', { level: 2 }],
    addCommand: (chain) => chain.toggleHeading({ level: 2 }),
  },
  {
    icon: 'bulletList',
    label: 'Bulleted list',
    format: ['bulletList'],
    addCommand: (chain) => chain.toggleBulletList(),
  },
  {
    icon: 'orderedList',
    label: 'Numbered list',
    format: ['orderedList'],
    addCommand: (chain) => chain.toggleOrderedList(),
  },
  {
    icon: 'taskList',
    label: 'Checklist',
    format: ['taskList'],
    addCommand: (chain) => chain.toggleTaskList(),
  },
  {
    icon: 'quote',
    label: 'Quote',
    format: ['blockquote'],
    addCommand: (chain) => chain.toggleBlockquote(),
  },
  {
    icon: 'codeBlock',
    label: 'Code block',
    format: ['codeBlock'],
    addCommand: (chain) => chain.toggleCodeBlock(),
  },
];

const indentActions: ToolbarAction[] = [
  {
    icon: 'indent',
    label: 'Indent',
    addCommand: (chain, editor) => chain.sinkListItem(getListItemType(editor)),
  },
  {
    icon: 'outdent',
    label: 'Outdent',
    addCommand: (chain, editor) => chain.liftListItem(getListItemType(editor)),
  },
];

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
  const createButtons = (actions: ToolbarAction[]) =>
    actions.map((action) => createActionButton(editor, action));
  const groups = [
    createButtons(historyActions),
    [...createButtons(markActions), createIconButton('link', 'Link', onEditLink)],
    createButtons(blockActions),
    createButtons(indentActions),
  ];
  return createElement(
    'div',
    { className: 'toolbar', role: 'toolbar', ariaLabel: 'Formatting' },
    groups.map((buttons) => createElement('div', {}, buttons)),
  );
}
