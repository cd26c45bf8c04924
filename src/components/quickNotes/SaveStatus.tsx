import type { QuickNote } from '../../api/schema.gen';
import { useNow } from '../../hooks/dates/useNow';
import type { NoteDraft } from '../../hooks/quickNotes/useNoteDraft';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { Local } from '../../offline/types';
import { COMPACT_FONT_SCALE } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Text } from '../ui';

export function SaveStatus({ note, draft }: { note: Local<QuickNote>; draft: NoteDraft }) {
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const hasFailed = draft.errorMessage !== undefined || note.syncState === 'failed';

  function getLabel(): string {
    if (hasFailed) return 'Not saved';
    if (draft.hasUnqueuedEdits) return 'Saving…';
    if (note.syncState === 'pending') return isOnline ? 'Saving…' : 'Saved on this phone';
    if (note.version === 0) return 'New note';
    if (!note.canEdit) return 'View only';
    return `Saved ${formatTimeAgo(note.updatedAt, nowMs)}`;
  }

  return (
    <Text
      variant="metadata"
      color={hasFailed ? 'danger' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {getLabel()}
    </Text>
  );
}
