import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { QuickNote, QuickNoteContent } from '../../api/schema.gen';
import type { DraftDescription } from '../../offline/DraftStore';
import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import type { NoteEdit } from '../../utils/quickNotes/mergeNoteEdit';
import { getLimitMessage } from '../../utils/quickNotes/noteLimits';
import { useDraft } from '../drafts/useDraft';

const AUTOSAVE_INTERVAL_MS = 800;
/** Storing a draft parses it, so a longer note's draft waits for the next autosave. */
const MAX_HTML_LENGTH_STORED_PER_EDIT = 50_000;

export interface NoteDraft {
  /** The number of the editor's edits that are in the queue or on the server. */
  queuedEditCount: number;
  hasUnqueuedEdits: boolean;
  /** Why the draft cannot be queued, in the user's words. It then stays in the editor. */
  errorMessage: string | undefined;
  addEdit(edit: NoteEdit, editCount: number): void;
  /** Returns what the editor has beyond the queue, if anything, and the number of its edits. */
  getState(): { content: QuickNoteContent | undefined; editCount: number };
  discard(): void;
}

function describeDraft({ id, projectId, version }: QuickNote, edit: NoteEdit): DraftDescription {
  return {
    ...quickNoteMutations.save.describe({ id, projectId, edits: [edit] }),
    projectId,
    route: { name: 'QuickNoteEditor', params: { projectId, noteId: id, isNew: version === 0 } },
  };
}

/**
 * Collects keystrokes, and passes them to `saveEdit` at intervals and before the screen goes. Until
 * then they are a stored draft, which the next editor of `note` continues.
 */
export function useNoteDraft(
  note: QuickNote,
  saveEdit: (edit: NoteEdit) => Promise<void>,
): NoteDraft {
  const storedDraft = useDraft<NoteEdit>(`quickNote/${note.id}`);
  const restoredEdit = storedDraft.restoredValue;
  const draft = useRef({ edit: restoredEdit, editCount: restoredEdit ? 1 : 0 });
  const [queuedEditCount, setQueuedEditCount] = useState(0);
  const [hasUnqueuedEdits, setHasUnqueuedEdits] = useState(restoredEdit !== undefined);
  const [errorMessage, setErrorMessage] = useState(
    () => restoredEdit && getLimitMessage(restoredEdit.content),
  );
  const lastStoredEdit = useRef(restoredEdit);

  function storeDraft(edit: NoteEdit): void {
    if (edit === lastStoredEdit.current) return;
    lastStoredEdit.current = edit;
    storedDraft.save(edit, describeDraft(note, edit));
  }

  const flushDraft = useEffectEvent(async () => {
    const { edit, editCount } = draft.current;
    if (!edit) return;
    if (getLimitMessage(edit.content)) return storeDraft(edit);

    draft.current = { edit: undefined, editCount };
    try {
      await saveEdit(edit);
      const hasLaterEdits = draft.current.editCount > editCount;
      if (!hasLaterEdits) storedDraft.remove();
      setQueuedEditCount(editCount);
      setHasUnqueuedEdits(hasLaterEdits);
      setErrorMessage(draft.current.edit && getLimitMessage(draft.current.edit.content));
    } catch (error) {
      const { content } = draft.current.edit ?? edit;
      draft.current.edit = { base: edit.base, content };
      storeDraft(draft.current.edit);
      setErrorMessage(getErrorMessage(error));
    }
  });

  useEffect(() => {
    if (!hasUnqueuedEdits) return;
    const timer = setInterval(() => flushDraft(), AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnqueuedEdits]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => flushDraft());
    return () => {
      subscription.remove();
      void flushDraft();
    };
  }, []);

  return {
    queuedEditCount,
    hasUnqueuedEdits,
    errorMessage,
    // The editor shows no other content while it has unqueued edits, so they form one chain.
    addEdit({ base, content }, editCount) {
      const edit = { base: draft.current.edit?.base ?? base, content };
      draft.current = { edit, editCount };
      setHasUnqueuedEdits(true);
      const limitMessage = getLimitMessage(content);
      if (limitMessage) setErrorMessage(limitMessage);
      if (content.contentHtml.length <= MAX_HTML_LENGTH_STORED_PER_EDIT) storeDraft(edit);
    },
    getState: () => ({ content: draft.current.edit?.content, editCount: draft.current.editCount }),
    discard() {
      draft.current.edit = undefined;
      storedDraft.remove();
    },
  };
}
