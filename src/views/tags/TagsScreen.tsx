import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Tag } from '../../api/schema.gen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TagSheet } from '../../components/tags/TagSheet';
import {
  ColorDot,
  EmptyState,
  ErrorState,
  FloatingButton,
  Header,
  ListRow,
  PullToRefresh,
  Screen,
  SkeletonRows,
} from '../../components/ui';
import { useTags } from '../../hooks/tags/useTags';
import type { ScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';
import { syncLabels } from '../../utils/syncLabels';

export function TagsScreen({ route }: ScreenProps<'Tags'>) {
  const { projectId } = route.params;
  const { tags, isLoading, error, refreshData } = useTags(projectId);
  const [editor, setEditor] = useState<{ tag?: Tag } | null>(null);
  const createAction = { label: 'New tag', onPress: () => setEditor({}) };

  function renderContent() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
    if (tags.length === 0) {
      return (
        <EmptyState
          drawing="tags"
          title="No tags yet"
          message="Tags group Taks and quick notes, and you can filter by them."
          action={createAction}
        />
      );
    }
    return (
      <View style={styles.fill}>
        <FlashList
          data={tags}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item: tag }) => (
            <ListRow
              leading={<ColorDot color={tag.color} size={16} />}
              title={tag.name}
              subtitle={tag.syncState && syncLabels[tag.syncState]}
              onPress={() => setEditor({ tag })}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh onRefresh={refreshData} />}
          contentContainerStyle={styles.list}
        />
        <FloatingButton extended {...createAction} />
      </View>
    );
  }

  return (
    <Screen insetBottom>
      <Header title="Tags" />
      <SyncBanner />
      {renderContent()}
      {editor && (
        <TagSheet
          projectId={projectId}
          projectTags={tags}
          tag={editor.tag}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingBottom: sizes.floatingButtonClearance },
});
