import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { QuickNoteContent } from '../../api/schema.gen';
import type { NoteEdit } from '../../utils/quickNotes/mergeNoteEdit';
import { getLimitMessage } from '../../utils/quickNotes/noteLimits';

const AUTOSAVE_INTERVAL_MS = 800;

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

/** Collects keystrokes, and passes them to `saveEdit` at intervals and before the screen goes. */
export function useNoteDraft(saveEdit: (edit: NoteEdit) => Promise<void>): NoteDraft {
  const draft = useRef<{ edit?: NoteEdit; editCount: number }>({ editCount: 0 });
  const [queuedEditCount, setQueuedEditCount] = useState(0);
  const [hasUnqueuedEdits, setHasUnqueuedEdits] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const flushDraft = useEffectEvent(async () => {
    const { edit, editCount } = draft.current;
    if (!edit) return;
    const limitMessage = getLimitMessage(edit.content);
    if (limitMessage) return setErrorMessage(limitMessage);

    draft.current = { editCount };
    try {
      await saveEdit(edit);
      setQueuedEditCount(editCount);
      setHasUnqueuedEdits(draft.current.editCount > editCount);
      setErrorMessage(undefined);
    } catch (error) {
      const { content } = draft.current.edit ?? edit;
      draft.current.edit = { base: edit.base, content };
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
      draft.current = { edit: { base: draft.current.edit?.base ?? base, content }, editCount };
      setHasUnqueuedEdits(true);
      // Set before the next autosave, so that leaving right after an oversized paste is guarded.
      const limitMessage = getLimitMessage(content);
      if (limitMessage) setErrorMessage(limitMessage);
    },
    getState: () => ({ content: draft.current.edit?.content, editCount: draft.current.editCount }),
    discard() {
      draft.current.edit = undefined;
    },
  };
}
