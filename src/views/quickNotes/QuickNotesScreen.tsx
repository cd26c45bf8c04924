import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { IncompleteListNotice } from '../../components/items/IncompleteListNotice';
import { NoteListSkeleton } from '../../components/quickNotes/NoteSkeleton';
import { QuickNoteCard } from '../../components/quickNotes/QuickNoteCard';
import { TagFilterBar } from '../../components/quickNotes/TagFilterBar';
import {
  EmptyState,
  ErrorState,
  FloatingButton,
  PullToRefresh,
  Screen,
  Spinner,
} from '../../components/ui';
import { useProjectId } from '../../hooks/projects/useProjectId';
import { useQuickNotes } from '../../hooks/quickNotes/useQuickNotes';
import { useTags } from '../../hooks/tags/useTags';
import { useAccount } from '../../hooks/useAccount';
import { sizes, spacing } from '../../theme';

export function QuickNotesScreen() {
  const navigation = useNavigation();
  const projectId = useProjectId();
  const { createId } = useAccount();
  const { tags } = useTags(projectId);
  const [selectedTagId, setSelectedTagId] = useState<string>();
  const selectedTag = tags.find(({ id }) => id === selectedTagId);
  const list = useQuickNotes(projectId, selectedTag?.id);

  function startNote() {
    navigation.navigate('QuickNoteEditor', { projectId, noteId: createId(), isNew: true });
  }

  function renderEmptyList() {
    if (list.isLoading) return <NoteListSkeleton />;
    if (list.error) {
      return <ErrorState inline message={getErrorMessage(list.error)} onRetry={list.refreshData} />;
    }
    return selectedTag ? (
      <EmptyState
        inline
        drawing="tags"
        title={`No notes tagged “${selectedTag.name}”`}
        message="Add tags to a note from its menu."
        action={{ label: 'Show all notes', onPress: () => setSelectedTagId(undefined) }}
      />
    ) : (
      <EmptyState
        inline
        drawing="notes"
        title="No quick notes yet"
        message="Write a handbook, an agenda or a plan, and share it with anyone by link."
        action={{ label: 'Start a note', onPress: startNote }}
      />
    );
  }

  function renderFooter() {
    if (list.isFetchingNextPage) return <Spinner />;
    return list.isIncomplete ? <IncompleteListNotice /> : null;
  }

  return (
    <Screen>
      {tags.length > 0 && (list.notes.length > 0 || selectedTag) && (
        <TagFilterBar tags={tags} selectedId={selectedTag?.id} onSelect={setSelectedTagId} />
      )}
      <FlashList
        data={list.notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QuickNoteCard note={item} />}
        // Anchoring would hide a note that moves to the top when it is edited.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.fetchNextPage}
        refreshControl={<PullToRefresh onRefresh={list.refreshData} />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.list}
      />
      <FloatingButton label="New quick note" icon="add" onPress={startNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: spacing.lg, paddingBottom: sizes.floatingButtonClearance },
});
