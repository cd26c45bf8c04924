import { Extension, mergeAttributes, wrappingInputRule, type Extensions } from '@tiptap/core';
import { CodeBlock } from '@tiptap/extension-code-block';
import { Heading } from '@tiptap/extension-heading';
import { Link } from '@tiptap/extension-link';
import { OrderedList, TaskItem, TaskList } from '@tiptap/extension-list';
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

/** Autolinking passes the typed text, which may have no scheme yet. */
function canLinkTo(address: string): boolean {
  return isAllowedLinkUrl(address) || !/^[a-z][a-z\d+-]*:/i.test(address);
}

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
  isAllowedUri: canLinkTo,
  // An address that is pasted over a selection is checked by this option only.
  shouldAutoLink: (address) => canLinkTo(address) && Link.options.shouldAutoLink(address),
});

const NoteOrderedList = OrderedList.extend({
  // The inherited paste handler takes the first word of "J. Smith" for a list marker.
  addProseMirrorPlugins: () => [],
  addInputRules() {
    return [
      wrappingInputRule({
        // A longer number, such as a year or a phone number, is text.
        find: /^(\d{1,3})\.\s$/,
        type: this.type,
        getAttributes: ([, digits]) => ({ start: Number(digits) }),
        joinPredicate: ([, digits], list) => list.attrs.start + list.childCount === Number(digits),
      }),
    ];
  },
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
  StarterKit.configure({
    heading: false,
    codeBlock: false,
    link: false,
    orderedList: false,
    // A trailing paragraph added on load would turn viewing a note into an edit.
    trailingNode: false,
  }),
  NoteHeading,
  NoteCodeBlock,
  NoteLink,
  NoteOrderedList,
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
