import type { ChainedCommands, Editor } from '@tiptap/core';

import type { IconName } from './icons';

export interface ToolbarAction {
  icon: IconName;
  label: string;
  addCommand: (chain: ChainedCommands, editor: Editor) => ChainedCommands;
  /** The arguments of `editor.isActive` for an action that toggles a format. */
  format?: [name: string, attributes?: { level: number }];
}

function defineFormat(
  name: IconName,
  label: string,
  addCommand: ToolbarAction['addCommand'],
): ToolbarAction {
  return { icon: name, label, format: [name], addCommand };
}

function defineMark(name: IconName, label: string): ToolbarAction {
  return defineFormat(name, label, (chain) => chain.toggleMark(name));
}

function defineHeading(level: 1 | 2, icon: IconName, label: string): ToolbarAction {
  return {
    icon,
    label,
    format: ['heading', { level }],
    addCommand: (chain) => chain.toggleHeading({ level }),
  };
}

function getListItemType(editor: Editor): string {
  return editor.isActive('taskItem') ? 'taskItem' : 'listItem';
}

/** The most used actions come first, since a phone shows about eight without scrolling. */
export const actionGroups: ToolbarAction[][] = [
  [
    { icon: 'undo', label: 'Undo', addCommand: (chain) => chain.undo() },
    { icon: 'redo', label: 'Redo', addCommand: (chain) => chain.redo() },
  ],
  [defineMark('bold', 'Bold'), defineMark('italic', 'Italic')],
  [defineHeading(1, 'heading', 'Heading'), defineHeading(2, 'subheading', 'Subheading')],
  [
    defineFormat('taskList', 'Checklist', (chain) => chain.toggleTaskList()),
    defineFormat('bulletList', 'Bulleted list', (chain) => chain.toggleBulletList()),
    defineFormat('orderedList', 'Numbered list', (chain) => chain.toggleOrderedList()),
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
  ],
  [
    defineMark('underline', 'Underline'),
    defineMark('strike', 'Strikethrough'),
    defineMark('code', 'Code'),
  ],
  [
    defineFormat('blockquote', 'Quote', (chain) => chain.toggleBlockquote()),
    defineFormat('codeBlock', 'Code block', (chain) => chain.toggleCodeBlock()),
  ],
];
