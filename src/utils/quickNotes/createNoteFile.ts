import type { QuickNoteContent } from '../../api/schema.gen';
import { escapeText } from './noteHtml';
import { getNoteTitle } from './noteLabels';

/** At four bytes a character, with the extension, this stays under a file system's 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

const FILE_STYLES = [
  'body{max-width:44rem;margin:2rem auto;padding:0 1rem;font:1rem/1.55 system-ui,sans-serif}',
  'p,pre{white-space:pre-wrap;overflow-wrap:anywhere}',
  'blockquote{margin-inline:0;padding-inline-start:1rem;border-inline-start:3px solid}',
  'li[data-checked=false]{list-style:"☐ "}li[data-checked=true]{list-style:"☑ "}',
].join('');

/** Returns a note as a standalone web page. */
export function createNoteFile(note: QuickNoteContent): { fileName: string; html: string } {
  const title = getNoteTitle(note);
  const baseName = [...title].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const html = [
    '<!doctype html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeText(title)}</title><style>${FILE_STYLES}</style></head>`,
    `<body><h1>${escapeText(title)}</h1>${note.contentHtml}</body></html>`,
  ].join('');
  return { fileName: `${baseName.replace(/[/\\:*?"<>|%#]|^\./g, '_')}.html`, html };
}
