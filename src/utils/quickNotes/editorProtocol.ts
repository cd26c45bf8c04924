import type { QuickNoteContent } from '../../api/schema.gen';
import type { NoteEdit } from './mergeNoteEdit';

/**
 * From the app to the editor page. Messages cross in flight, so the page ignores a `showContent`
 * whose `editCount` shows that it does not include every edit that the page has posted.
 */
export type HostMessage =
  | { type: 'configure'; isEditable: boolean; colorScheme: 'dark' | 'light'; fontScale: number }
  | { type: 'showContent'; content: QuickNoteContent; editCount: number }
  | { type: 'focusTitle' }
  | { type: 'blur' };

/** From the editor page to the app. `editCount` continues from the first `showContent`. */
export type EditorMessage =
  | { type: 'ready' }
  | { type: 'edit'; edit: NoteEdit; editCount: number }
  | { type: 'openLink'; url: string };
