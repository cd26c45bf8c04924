import type { SharedNote } from '../../src/api/schema.gen';
import { formatNoteText, getNoteTitle } from '../../src/utils/quickNotes/noteLabels';
import { getElement, setLiveText } from '../dom';
import { NoteEditor } from '../NoteEditor';
import { describeSaveState } from './describeSaveState';
import { addClaimListener, claimDrafts, storeDraft } from './draftStorage';
import { SaveWarning } from './SaveWarning';
import { createSharedNoteApi, hasStatus, ResponseError } from './sharedNoteApi';
import { SharedNoteSession } from './SharedNoteSession';

const SYNCHRONIZE_INTERVAL_MS = 1500;

/** The page of a link that does not work has no note. */
function readNote(): SharedNote | undefined {
  const noteJson = document.querySelector('#note-data')?.textContent;
  return noteJson ? JSON.parse(noteJson) : undefined;
}

/** Replaces the server-rendered note with the editor, and keeps it synchronized with the server. */
export function startSharePage(): void {
  const note = readNote();
  const api = createSharedNoteApi(location.pathname.split('/').at(-1) ?? '');
  const session = new SharedNoteSession(api, note, claimDrafts(), storeDraft);
  if (!note && !session.hasUnsavedEdits) return;

  let lastError: unknown;
  let isSynchronizing = false;
  let timer: number | undefined;

  const status = getElement('.save-status');
  const warning = new SaveWarning(
    () => formatNoteText(session.getContent()),
    () => {
      session.discardEdits();
      renderNote();
    },
  );
  const editor = new NoteEditor({
    onEdit: (edit) => {
      session.addEdit(edit);
      updateSaveState();
    },
    onOpenLink: (url) => window.open(url, '_blank', 'noopener,noreferrer'),
  });

  function updateSaveState(): void {
    const saveState = describeSaveState(session, lastError);
    setLiveText(status, saveState.label);
    warning.show(saveState);
  }

  function renderNote(): void {
    const content = session.getContent();
    const title = session.hasNote ? content.title : content.title || 'Your unsaved changes';
    editor.showContent({ ...content, title });
    editor.setEditable(session.canEdit);
    document.title = `${getNoteTitle({ title })} · Tercet`;
    updateSaveState();
  }

  async function synchronizeNote(): Promise<void> {
    if (isSynchronizing || (document.hidden && !session.hasUnsavedEdits)) return;
    window.clearTimeout(timer);
    isSynchronizing = true;
    lastError = await session.synchronize().catch((error: unknown) => error);
    isSynchronizing = false;
    // The server answers the reload with its page for a link that no longer works.
    if (hasStatus(lastError, 404) && !session.hasUnsavedEdits) return location.reload();
    renderNote();
    const retryAfterMs = lastError instanceof ResponseError ? lastError.retryAfterMs : 0;
    timer = window.setTimeout(synchronizeNote, retryAfterMs || SYNCHRONIZE_INTERVAL_MS);
  }

  window.addEventListener('beforeunload', (event) => {
    if (session.hasUnsavedEdits) event.preventDefault();
  });
  document.addEventListener('visibilitychange', () => {
    // The browser may freeze the hidden page, which then misses another tab's claim of its draft.
    session.assignIdempotencyKey();
    // Saves before a phone suspends or closes the hidden page, and resumes polling on return.
    void synchronizeNote();
  });
  addClaimListener(() => {
    // Two tabs of a link that does not work would reload and claim the draft in turn.
    if (!hasStatus(lastError, 404)) session.discardEdits();
  });

  renderNote();
  getElement('main').replaceChildren(warning.element, editor.element);
  void synchronizeNote();
}
