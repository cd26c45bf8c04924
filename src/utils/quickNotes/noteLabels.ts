import type { QuickNoteContent, QuickNoteSummary, UserSummary } from '../../api/schema.gen';
import { extractPlainText } from './noteHtml';

export function getNoteTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled note';
}

/** Returns the title and the text without markup. */
export function formatNoteText({ title, contentHtml }: QuickNoteContent): string {
  return `${title}\n${extractPlainText(contentHtml)}`.trim();
}

/** Says who can see a note. */
export function describeAudience({ viewScope, editScope, editorIds }: QuickNoteSummary): string {
  if (viewScope === 'link')
    return editScope === 'link' ? 'Anyone with link can edit' : 'Anyone with link';
  if (viewScope === 'project') return 'Whole project';
  return editorIds.length === 0 ? 'Only you' : `${editorIds.length + 1} people`;
}

/** An absent `author` is a link visitor. */
export function describeAuthor(author: UserSummary | undefined, viewerId: string): string {
  if (!author) return 'someone with the link';
  return author.id === viewerId ? 'you' : author.displayName;
}
