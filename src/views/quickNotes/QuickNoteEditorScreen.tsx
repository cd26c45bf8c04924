import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { NoteSkeleton } from '../../components/quickNotes/NoteSkeleton';
import { NoteWorkspace } from '../../components/quickNotes/NoteWorkspace';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, ErrorState, Header, Screen } from '../../components/ui';
import { useEditableNote } from '../../hooks/quickNotes/useEditableNote';
import type { ScreenProps } from '../../navigation/types';

export function QuickNoteEditorScreen({ navigation, route }: ScreenProps<'QuickNoteEditor'>) {
  const { projectId, noteId } = route.params;
  const [isNew] = useState(route.params.isNew === true);
  const { note, actions, isLoading, error, refreshData } = useEditableNote(
    projectId,
    noteId,
    isNew,
  );

  // A restored route must load the note, and not start it again.
  useEffect(() => {
    if (isNew) navigation.setParams({ isNew: undefined });
  }, [isNew, navigation]);

  if (note) return <NoteWorkspace note={note} actions={actions} autoFocus={isNew} />;

  function renderState() {
    if (isLoading) return <NoteSkeleton />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
    return (
      <EmptyState
        drawing="locked"
        title="This note isn’t available"
        message="It was deleted, or its owner no longer shares it with you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen insetBottom>
      <Header />
      <SyncBanner />
      {renderState()}
    </Screen>
  );
}
