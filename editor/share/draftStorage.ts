import type { NoteEdit } from '../../src/utils/quickNotes/mergeNoteEdit';

// Session storage outlives a reload, and two tabs of one note cannot overwrite each other's draft.
const storageKey = `draft:${location.pathname}`;

export function loadDraft(): NoteEdit[] {
  try {
    return JSON.parse(sessionStorage.getItem(storageKey) ?? '[]');
  } catch {
    // The browser blocks storage, so no draft was stored.
    return [];
  }
}

export function storeDraft(edits: NoteEdit[]): void {
  try {
    sessionStorage.removeItem(storageKey);
    if (edits.length > 0) sessionStorage.setItem(storageKey, JSON.stringify(edits));
  } catch {
    // Storage is blocked or full. The draft stays in memory, behind the unload warning.
  }
}
