import { useNavigation } from '@react-navigation/native';

import type { QuickNote, QuickNoteContent } from '../../api/schema.gen';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/ServicesContext';
import { createNoteFile } from '../../utils/quickNotes/createNoteFile';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { ActionMenu } from '../ui';

interface NoteMenuProps {
  note: QuickNote;
  getContent: () => QuickNoteContent;
  onEditTags: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function NoteMenu({ note, getContent, onEditTags, onDelete, onClose }: NoteMenuProps) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { shareHtmlFile } = useServices();
  const isUnsynced = note.version === 0;
  const editReason = note.canEdit ? undefined : 'Ask the note’s owner to let you edit.';

  function shareFile() {
    const { fileName, html } = createNoteFile(getContent());
    void runReportingErrors(shareHtmlFile(fileName, html));
  }

  return (
    <ActionMenu
      onClose={onClose}
      actions={[
        {
          label: 'Tags',
          icon: 'pricetag-outline',
          disabledReason: editReason,
          onPress: onEditTags,
        },
        {
          label: 'Version history',
          icon: 'time-outline',
          disabledReason: isUnsynced ? 'Starts once this note has synced.' : editReason,
          onPress: () =>
            navigation.navigate('QuickNoteHistory', { projectId: note.projectId, noteId: note.id }),
        },
        { label: 'Send as a file', icon: 'document-outline', onPress: shareFile },
        {
          label: 'Delete note',
          icon: 'trash-outline',
          destructive: true,
          disabledReason:
            note.ownerId === userId ? undefined : 'Only the note’s owner can delete it.',
          onPress: onDelete,
        },
      ]}
    />
  );
}
