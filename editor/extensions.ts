import { Extension, mergeAttributes, type Extensions } from '@tiptap/core';
import { CodeBlock } from '@tiptap/extension-code-block';
import { Heading } from '@tiptap/extension-heading';
import { Link } from '@tiptap/extension-link';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { UniqueID } from '@tiptap/extension-unique-id';
import { Placeholder } from '@tiptap/extensions';
import { StarterKit } from '@tiptap/starter-kit';

import { CONFLICT_ATTRIBUTE } from '../src/utils/quickNotes/blocks';
import { isAllowedLinkUrl } from '../src/utils/quickNotes/linkUrls';
import { createRandomId } from './createRandomId';

// The markup that these extensions produce must equal the server's sanitizer policy. The fixture
// server/internal/quicknote/testdata/editor-output.html ties the two together.

/** Transaction metadata: the change came from the host, and not from the user. */
export const REMOTE_CHANGE_KEY = 'remoteChange';

const ConflictMarker = Extension.create({
  name: 'conflictMarker',
  addGlobalAttributes: () => [
    {
      types: ['paragraph', 'heading', 'codeBlock'],
      attributes: {
        isConflict: {
          default: false,
          keepOnSplit: false,
          parseHTML: (element) => element.hasAttribute(CONFLICT_ATTRIBUTE),
          renderHTML: ({ isConflict }) => (isConflict ? { [CONFLICT_ATTRIBUTE]: 'true' } : {}),
        },
      },
    },
  ],
});

const NoteHeading = Heading.extend({
  parseHTML: () =>
    [1, 2, 3, 4, 5, 6].map((level) => ({ tag: `h${level}`, attrs: { level: Math.min(level, 3) } })),
}).configure({ levels: [1, 2, 3] });

const NoteCodeBlock = CodeBlock.extend({ addAttributes: () => ({}) });

const NoteLink = Link.extend({
  inclusive: false,
  addAttributes: () => ({
    href: { default: null, parseHTML: (element) => element.getAttribute('href') },
  }),
  parseHTML: () => [
    {
      tag: 'a[href]',
      getAttrs: (element) => isAllowedLinkUrl(element.getAttribute('href') ?? '') && null,
    },
  ],
  renderHTML: ({ mark }) => ['a', { href: mark.attrs.href }, 0],
}).configure({
  openOnClick: false,
  defaultProtocol: 'https',
  // Autolinking passes the typed text, which may have no scheme yet.
  isAllowedUri: (url) => isAllowedLinkUrl(url) || !/^[a-z][a-z\d+-]*:/i.test(url),
});

// The checkbox is part of the editing view only, so stored notes hold no form controls.
const NoteTaskItem = TaskItem.extend({
  // The inherited rule reads only the entry's first `div`, and drops the text around it.
  parseHTML: () => [{ tag: 'li[data-type="taskItem"]', priority: 51 }],
  renderHTML: ({ HTMLAttributes }) => [
    'li',
    mergeAttributes(HTMLAttributes, { 'data-type': 'taskItem' }),
    0,
  ],
}).configure({
  nested: true,
  a11y: { checkboxLabel: (node) => node.textContent || 'Empty entry' },
});

export const noteExtensions: Extensions = [
  // A trailing paragraph added on load would turn viewing a note into an edit.
  StarterKit.configure({ heading: false, codeBlock: false, link: false, trailingNode: false }),
  NoteHeading,
  NoteCodeBlock,
  NoteLink,
  TaskList,
  NoteTaskItem,
  ConflictMarker,
  Placeholder.configure({ placeholder: 'Start writing…' }),
  UniqueID.configure({
    types: [
      ...['paragraph', 'heading', 'codeBlock', 'horizontalRule', 'blockquote'],
      ...['bulletList', 'orderedList', 'listItem', 'taskList', 'taskItem'],
    ],
    generateID: createRandomId,
    filterTransaction: (transaction) => !transaction.getMeta(REMOTE_CHANGE_KEY),
  }),
];
