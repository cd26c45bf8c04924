import type { NoteEdit } from '../../src/utils/quickNotes/mergeNoteEdit';
import { createRandomId } from '../createRandomId';

// Each tab writes its own key, so two tabs of one note cannot overwrite each other's draft.
const keyPrefix = `draft:${location.pathname}:`;
const tabKey = keyPrefix + createRandomId();

/** Moves to this tab the unsaved edits that other tabs of this link left, and returns them. */
export function claimDrafts(): NoteEdit[] {
  const edits: NoteEdit[] = [];
  try {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(keyPrefix));
    for (const key of keys) {
      edits.push(...JSON.parse(localStorage.getItem(key) ?? '[]'));
      localStorage.removeItem(key);
    }
  } catch {
    // The browser blocks storage, so no draft was stored.
  }
  storeDraft(edits);
  return edits;
}

export function storeDraft(edits: NoteEdit[]): void {
  try {
    if (edits.length > 0) localStorage.setItem(tabKey, JSON.stringify(edits));
    else localStorage.removeItem(tabKey);
  } catch {
    // Storage is blocked or full. The draft stays in memory, behind the unload warning.
  }
}
