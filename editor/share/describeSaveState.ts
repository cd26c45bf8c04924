import { getLimitMessage } from '../../src/utils/quickNotes/noteLimits';
import { hasStatus } from './sharedNoteApi';
import type { SharedNoteSession } from './SharedNoteSession';

export interface SaveState {
  label: string;
  warning?: string;
  /** The link no longer allows the unsaved edits. */
  isRefused?: boolean;
}

/** Describes `session` to the visitor. `error` is the failure of its last synchronization. */
export function describeSaveState(session: SharedNoteSession, error: unknown): SaveState {
  if (!session.hasUnsavedEdits) {
    if (error) return { label: 'Reconnecting…' };
    return { label: session.canEdit ? 'All changes saved' : 'View only' };
  }

  const label = 'Not saved';
  if (hasStatus(error, 404)) {
    return {
      label,
      warning: 'This link no longer works, so your changes are only in this browser.',
      isRefused: true,
    };
  }
  if (session.hasNote && !session.canEdit) {
    return {
      label,
      warning: 'This link no longer allows editing, so your changes are only in this browser.',
      isRefused: true,
    };
  }
  const limitMessage = getLimitMessage(session.getContent());
  if (limitMessage) return { label, warning: limitMessage };
  if (hasStatus(error, 429)) {
    return {
      label,
      warning: 'Lots of changes at once. Yours are kept here and will save shortly.',
    };
  }
  if (error) {
    return {
      label,
      warning: 'Can’t save right now. Your changes are kept here and will be retried.',
    };
  }
  return { label: 'Saving…' };
}
