import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { DeletedItemRow } from '../../components/items/DeletedItemRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  PullToRefresh,
  Screen,
  SkeletonRows,
  Spinner,
  TextButton,
} from '../../components/ui';
import { RESTORE_PERIOD_DAYS } from '../../config/items';
import { useDeletedItems } from '../../hooks/items/useDeletedItems';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function DeletedItemsScreen({ route }: ScreenProps<'DeletedItems'>) {
  const { items, isLoading, error, refresh, isFetchingNextPage, hasNextPageFailed, fetchNextPage } =
    useDeletedItems(route.params.projectId);

  function renderFooter() {
    if (isFetchingNextPage) return <Spinner style={styles.spinner} />;
    if (hasNextPageFailed)
      return <TextButton label="Couldn’t load more. Retry" onPress={fetchNextPage} />;
    return null;
  }

  function renderContent() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refresh} />;
    if (items.length === 0) {
      return (
        <EmptyState
          drawing="trash"
          title="Nothing to restore"
          message={`Deleted Taks stay here for ${RESTORE_PERIOD_DAYS} days, with their comments and files.`}
        />
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <DeletedItemRow item={item} />}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        onEndReached={fetchNextPage}
        ListFooterComponent={renderFooter()}
      />
    );
  }

  return (
    <Screen insetBottom>
      <Header title="Recently deleted" subtitle={`Kept for ${RESTORE_PERIOD_DAYS} days`} />
      <SyncBanner />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.gutter } });
