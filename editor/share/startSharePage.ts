import type { SharedNote } from '../../src/api/schema.gen';
import { createElement, getElement } from '../dom';
import { NoteEditor } from '../NoteEditor';
import { describeSaveState } from './describeSaveState';
import { loadDraft, storeDraft } from './draftStorage';
import { createSharedNoteApi, hasStatus, ResponseError } from './sharedNoteApi';
import { SharedNoteSession } from './SharedNoteSession';

const SYNCHRONIZE_INTERVAL_MS = 1500;

/** Replaces the server-rendered note with the editor, and keeps it in step with the server. */
export function startSharePage(): void {
  const main = getElement('main');
  const note: SharedNote = JSON.parse(getElement('#note-data').textContent);
  const api = createSharedNoteApi(location.pathname.split('/').at(-1) ?? '');
  const session = new SharedNoteSession(api, note, loadDraft());
  const hasUnsavedEdits = () => session.unsavedEdits.length > 0;
  let lastError: unknown;

  const status = getElement('.save-status');
  const warning = createElement('div', { className: 'notice notice-error', role: 'alert' });
  const editor = new NoteEditor({
    onEdit: (edit) => {
      session.addEdit(edit);
      renderSaveState();
    },
    onOpenLink: (url) => window.open(url, '_blank', 'noopener,noreferrer'),
  });

  function renderSaveState(): void {
    const { label, warning: message = '' } = describeSaveState(session, lastError);
    // Screen readers announce every assignment to a live region.
    if (status.textContent !== label) status.textContent = label;
    if (warning.textContent !== message) warning.textContent = message;
    warning.hidden = message === '';
  }

  function render(): void {
    const content = session.getContent();
    editor.showContent(content);
    editor.setEditable(session.canEdit && !hasStatus(lastError, 404));
    document.title = `${content.title || 'Untitled note'} · Tercet`;
    renderSaveState();
  }

  async function synchronize(): Promise<void> {
    if (!document.hidden || hasUnsavedEdits()) {
      lastError = await session.synchronize().catch((error: unknown) => error);
      // The server answers the reload with its page for a link that no longer works.
      if (hasStatus(lastError, 404) && !hasUnsavedEdits()) return location.reload();
      storeDraft(session.unsavedEdits);
      render();
    }
    const retryAfterMs = lastError instanceof ResponseError ? lastError.retryAfterMs : 0;
    setTimeout(synchronize, retryAfterMs || SYNCHRONIZE_INTERVAL_MS);
  }

  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedEdits()) event.preventDefault();
  });
  // A phone may discard a hidden page without `beforeunload`. A reload also hides the page first.
  document.addEventListener('visibilitychange', () => storeDraft(session.unsavedEdits));

  render();
  main.replaceChildren(warning, editor.element);
  setTimeout(synchronize, SYNCHRONIZE_INTERVAL_MS);
}
