import { getLimitMessage } from '../../src/utils/quickNotes/noteLimits';
import { hasStatus } from './sharedNoteApi';
import type { SharedNoteSession } from './SharedNoteSession';

interface SaveState {
  label: string;
  warning?: string;
}

/** Describes `session` to the visitor. `error` is the failure of its last synchronization. */
export function describeSaveState(session: SharedNoteSession, error: unknown): SaveState {
  if (session.unsavedEdits.length === 0) {
    if (error) return { label: 'Reconnecting…' };
    return { label: session.canEdit ? 'All changes saved' : 'View only' };
  }

  const label = 'Not saved';
  if (!session.canEdit || hasStatus(error, 404)) {
    return {
      label,
      warning: 'This link no longer allows editing. Copy your changes before you close the page.',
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
