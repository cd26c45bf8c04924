import { FlashList } from '@shopify/flash-list';

import { getErrorMessage } from '../../api/errorMessages';
import type { QuickNoteVersion } from '../../api/schema.gen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  EmptyState,
  ErrorState,
  Header,
  Icon,
  ListRow,
  NextPageFooter,
  PullToRefresh,
  Screen,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useNoteVersions } from '../../hooks/quickNotes/useNoteVersions';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';
import { describeAuthor } from '../../utils/quickNotes/noteLabels';
import { formatCount } from '../../utils/text';

const AVATAR_SIZE = 32;

export function QuickNoteHistoryScreen({ navigation, route }: ScreenProps<'QuickNoteHistory'>) {
  const { projectId, noteId } = route.params;
  const { userId } = useAccount();
  const dateContext = useDateContext();
  const {
    versions,
    fetchNextPage,
    isFetchingNextPage,
    hasNextPageFailed,
    isLoading,
    error,
    refreshData,
  } = useNoteVersions(projectId, noteId);

  function renderVersion(row: QuickNoteVersion) {
    const { version, savedAt, author, title, excerpt, textLength } = row;
    // The no-break space keeps the number with its unit when the subtitle wraps.
    const lengthLabel = formatCount(textLength, 'character').replace(' ', '\u00a0');
    return (
      <ListRow
        title={formatDateTime(savedAt, dateContext)}
        subtitle={`By ${describeAuthor(author, userId)} · ${lengthLabel}`}
        leading={
          author ? (
            <Avatar user={author} size={AVATAR_SIZE} />
          ) : (
            <Icon name="globe-outline" size={AVATAR_SIZE} />
          )
        }
        onPress={() =>
          navigation.navigate('QuickNoteVersion', { projectId, noteId, version, savedAt })
        }
      >
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {excerpt || title || 'Empty note'}
        </Text>
      </ListRow>
    );
  }

  function renderContent() {
    if (isLoading) return <SkeletonRows rowCount={5} />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
    if (versions.length === 0) {
      return (
        <EmptyState
          drawing="notes"
          title="No earlier versions yet"
          message="A version is kept when someone else edits, when a lot is deleted, and every ten minutes while you write."
          action={{ label: 'Back to the note', onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <FlashList
        data={versions}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item }) => renderVersion(item)}
        onEndReached={fetchNextPage}
        ListFooterComponent={
          <NextPageFooter
            isFetching={isFetchingNextPage}
            hasFailed={hasNextPageFailed}
            onRetry={fetchNextPage}
          />
        }
        refreshControl={<PullToRefresh onRefresh={refreshData} />}
      />
    );
  }

  return (
    <Screen insetBottom>
      <Header title="Version history" />
      <SyncBanner />
      {renderContent()}
    </Screen>
  );
}
