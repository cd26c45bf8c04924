import type { QuickNote, QuickNoteSummary, UpdateQuickNoteRequest } from '../../api/schema.gen';
import { mergeNoteEdits, type NoteEdit } from './mergeNoteEdit';
import { extractPlainText } from './noteHtml';

/** A note from a list, or with its content once that has been fetched or edited. */
export type CachedQuickNote = QuickNoteSummary & { contentHtml?: string };

export type SharingPatch = Pick<
  UpdateQuickNoteRequest,
  'viewScope' | 'editScope' | 'editorIds' | 'shareToken'
>;

/** Enough markup for an excerpt, so that a long note is not parsed whole on each save. */
const EXCERPT_HTML_LENGTH = 2000;

export function createBlankNote(
  note: Pick<QuickNote, 'id' | 'projectId' | 'viewScope'>,
  ownerId: string,
  createdAt: string,
): QuickNote {
  return {
    ...note,
    ownerId,
    title: '',
    contentHtml: '',
    excerpt: '',
    editScope: 'owner',
    editorIds: [],
    tagIds: [],
    canEdit: true,
    version: 0,
    updatedAt: createdAt,
    updatedBy: { id: ownerId, displayName: '' },
  };
}

/** Returns `note` as the server will hold it after `edits`. */
export function applyEdits(
  note: CachedQuickNote,
  edits: NoteEdit[],
  authorId: string,
  editedAt: string,
): CachedQuickNote {
  const { title, contentHtml } = mergeNoteEdits(edits, {
    title: note.title,
    contentHtml: note.contentHtml ?? edits[0]?.base.contentHtml ?? '',
  });
  return {
    ...note,
    title,
    contentHtml,
    excerpt: extractPlainText(contentHtml.slice(0, EXCERPT_HTML_LENGTH)).replace(/\s+/g, ' '),
    updatedAt: editedAt,
    updatedBy: { id: authorId, displayName: '' },
  };
}

/** Returns `note` as the server will hold it after `patch`. */
export function applySharing(note: CachedQuickNote, patch: SharingPatch): CachedQuickNote {
  const patched = { ...note, ...patch };
  const hasLostEditLink = patched.editScope === 'link' && patched.viewScope !== 'link';
  return hasLostEditLink ? { ...patched, editScope: 'listed' } : patched;
}
