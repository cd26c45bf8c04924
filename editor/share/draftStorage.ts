import { createRandomId } from '../createRandomId';
import { EMPTY_DRAFT, listEdits, type Draft } from './SharedNoteSession';

// Each tab writes its own key, so two tabs of one note cannot overwrite each other's draft.
const keyPrefix = `draft:${location.pathname}:`;
const tabKey = keyPrefix + createRandomId();
/** Earlier versions of the page kept an array of edits under this key, in session storage. */
const legacyKey = `draft:${location.pathname}`;
let latestDraft = EMPTY_DRAFT;

/** Moves to this tab the drafts of this link's other tabs, open or closed, and returns them as one. */
export function claimDrafts(): Draft {
  const drafts: Draft[] = [];
  try {
    for (const [key, json] of Object.entries(localStorage)) {
      if (!key.startsWith(keyPrefix)) continue;
      drafts.push(JSON.parse(json));
      localStorage.removeItem(key);
    }
    const legacyEdits = JSON.parse(sessionStorage.getItem(legacyKey) ?? '[]');
    drafts.push({ sentEdits: [], unsentEdits: legacyEdits });
    sessionStorage.removeItem(legacyKey);
  } catch {
    // The browser blocks storage, so no draft was stored.
  }
  storeDraft({
    sentEdits: drafts.flatMap((draft) => draft.sentEdits),
    unsentEdits: drafts.flatMap((draft) => draft.unsentEdits),
  });
  return latestDraft;
}

export function storeDraft(draft: Draft): void {
  latestDraft = draft;
  try {
    if (listEdits(draft).length > 0) localStorage.setItem(tabKey, JSON.stringify(draft));
    else localStorage.removeItem(tabKey);
  } catch {
    // Storage is blocked or full. The draft stays in memory, behind the unload warning.
  }
}

/** Calls `listener` when another tab has claimed every unsaved edit of this one. */
export function addClaimListener(listener: () => void): void {
  window.addEventListener('storage', ({ key, oldValue }) => {
    if (key === tabKey && oldValue === JSON.stringify(latestDraft)) listener();
  });
}
