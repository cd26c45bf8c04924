import { FlashList } from '@shopify/flash-list';

import { getErrorMessage } from '../../api/errorMessages';
import { DeletedItemRow } from '../../components/items/DeletedItemRow';
import { IncompleteListNotice } from '../../components/items/IncompleteListNotice';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  NextPageFooter,
  PullToRefresh,
  Screen,
  SkeletonRows,
} from '../../components/ui';
import { RESTORE_PERIOD_DAYS } from '../../config/items';
import { useDeletedItems } from '../../hooks/items/useDeletedItems';
import type { ScreenProps } from '../../navigation/types';

export function DeletedItemsScreen({ route }: ScreenProps<'DeletedItems'>) {
  const {
    items,
    isLoading,
    error,
    refreshData,
    isFetchingNextPage,
    hasNextPageFailed,
    fetchNextPage,
  } = useDeletedItems(route.params.projectId);

  function renderContent() {
    if (isLoading) return <SkeletonRows />;
    if (error && items.length === 0) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
    }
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
        refreshControl={<PullToRefresh onRefresh={refreshData} />}
        onEndReached={fetchNextPage}
        ListHeaderComponent={error && <IncompleteListNotice />}
        ListFooterComponent={
          <NextPageFooter
            isFetching={isFetchingNextPage}
            hasFailed={hasNextPageFailed}
            onRetry={fetchNextPage}
          />
        }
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
