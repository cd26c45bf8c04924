import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QuickNote } from '../../api/schema.gen';
import type { NoteActions } from '../../hooks/quickNotes/useEditableNote';
import { useNoteDraft } from '../../hooks/quickNotes/useNoteDraft';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import type { Local } from '../../offline/types';
import { confirmAction } from '../../stores/confirmation';
import { createThemedStyles, spacing } from '../../theme';
import { copyText } from '../../utils/copyText';
import { formatNoteText, getNoteTitle } from '../../utils/quickNotes/noteLabels';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { TagSheet } from '../items/pickers/TagSheet';
import { SyncBanner } from '../sync/SyncBanner';
import { Banner, Header, IconButton, Screen, TextButton } from '../ui';
import { NoteEditorView, type NoteEditorHandle } from './NoteEditorView';
import { NoteMenu } from './NoteMenu';
import { NoteMetadata } from './NoteMetadata';
import { SaveStatus } from './SaveStatus';
import { SharingSheet } from './SharingSheet';

type SheetName = 'sharing' | 'menu' | 'tags';

interface NoteWorkspaceProps {
  note: Local<QuickNote>;
  actions: NoteActions;
  autoFocus: boolean;
}

/** An open note: its header, editor and sheets. */
export function NoteWorkspace({ note, actions, autoFocus }: NoteWorkspaceProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const editor = useRef<NoteEditorHandle>(null);
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const draft = useNoteDraft(note, actions.saveEdit);
  const allowLeaving = useUnsavedChangesGuard(draft.errorMessage !== undefined, draft.discard);

  const getContent = () => draft.getState().content ?? note;
  const closeSheet = () => setOpenSheet(undefined);

  function showSheet(name: SheetName) {
    editor.current?.blur();
    setOpenSheet(name);
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete “${getNoteTitle(note)}”?`,
      message:
        'The note, its history and its link will be gone for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    draft.discard();
    allowLeaving();
    navigation.goBack();
    await actions.deleteNote();
  }

  return (
    <Screen>
      <Header
        actions={
          <>
            {isKeyboardVisible ? (
              <TextButton label="Done" size="body" onPress={() => editor.current?.blur()} />
            ) : (
              <TextButton label="Share" size="body" onPress={() => showSheet('sharing')} />
            )}
            <IconButton icon="ellipsis-horizontal" label="More" onPress={() => showSheet('menu')} />
          </>
        }
      >
        <SaveStatus note={note} draft={draft} />
      </Header>
      <View style={styles.metadata}>
        <NoteMetadata note={note} />
      </View>
      {draft.errorMessage ? (
        <Banner
          color="danger"
          icon="warning"
          message={draft.errorMessage}
          action={{ label: 'Copy text', onPress: () => copyText(formatNoteText(getContent())) }}
        />
      ) : (
        <SyncBanner />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.editor}
      >
        <NoteEditorView
          ref={editor}
          content={note}
          isEditable={note.canEdit}
          autoFocus={autoFocus}
          draft={draft}
        />
        <View style={[{ height: insets.bottom }, note.canEdit && styles.toolbarInset]} />
      </KeyboardAvoidingView>

      {openSheet === 'sharing' && (
        <SharingSheet note={note} updateSharing={actions.updateSharing} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <NoteMenu
          note={note}
          getContent={getContent}
          onEditTags={() => showSheet('tags')}
          onDelete={() => runReportingErrors(confirmDelete())}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tags' && (
        <TagSheet
          projectId={note.projectId}
          selectedIds={note.tagIds}
          onChange={(_, change) => runReportingErrors(actions.changeTags(change))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  metadata: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.sectionHeader,
  },
  editor: { flex: 1 },
  toolbarInset: { backgroundColor: colors.chrome },
}));
