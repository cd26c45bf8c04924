import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useItemList } from '../../hooks/items/useItemList';
import type { ItemFilter } from '../../offline/items/itemFilter';
import { sizes, spacing, type ColorName } from '../../theme';
import { formatDay } from '../../utils/dates';
import { canSectionGrow, groupItems, type SectionKey } from '../../utils/items/sections';
import { ErrorState, PullToRefresh, SkeletonRows, Spinner, TextButton } from '../ui';
import { IncompleteListNotice } from './IncompleteListNotice';
import { ItemSectionList, type ItemSection } from './ItemSectionList';

const SECTION_HEADERS: Record<SectionKey, { title: string; color?: ColorName }> = {
  overdue: { title: 'Overdue', color: 'danger' },
  past: { title: 'Past events' },
  today: { title: 'Today' },
  upcoming: { title: 'Upcoming' },
  undated: { title: 'No date' },
  done: { title: 'Done' },
};

interface ProjectItemListProps {
  projectId: string;
  filter: ItemFilter;
  emptyState: ReactElement;
}

/** A project's items that match `filter`, grouped by date and paged as the user scrolls. */
export function ProjectItemList({ projectId, filter, emptyState }: ProjectItemListProps) {
  const context = useDateContext();
  const list = useItemList(projectId, filter);
  const { items, hasNextPage } = list;

  const sections = useMemo(
    () =>
      groupItems(items, context).map((group): ItemSection => {
        const section = { ...group, ...SECTION_HEADERS[group.key] };
        if (group.key === 'today') {
          const detail = formatDay(context.today, context, { weekday: 'short', month: 'long' });
          return { ...section, detail, impliedDay: context.today };
        }
        const isPartial = hasNextPage && canSectionGrow(group.key, items, context);
        return { ...section, detail: `${group.items.length}${isPartial ? '+' : ''}` };
      }),
    [items, context, hasNextPage],
  );

  if (items.length === 0 && list.isLoading) return <SkeletonRows rowCount={8} />;
  if (items.length === 0 && list.error) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <ErrorState inline message={getErrorMessage(list.error)} onRetry={list.refreshData} />
      </ScrollView>
    );
  }

  const incompleteNotice = list.isIncomplete && <IncompleteListNotice />;

  if (items.length === 0 && !hasNextPage) {
    return (
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={list.refreshData} />}
        contentContainerStyle={styles.empty}
      >
        {incompleteNotice}
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <ItemSectionList
      sections={sections}
      onRefresh={list.refreshData}
      onEndReached={list.fetchNextPage}
      ListEmptyComponent={<TextButton label="Show more" onPress={list.fetchNextPage} />}
      ListFooterComponent={
        <>
          {list.isFetchingNextPage && <Spinner style={styles.footer} />}
          {incompleteNotice}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The padding keeps the state's button clear of the floating button.
  empty: { flexGrow: 1, paddingBottom: sizes.control },
  footer: { padding: spacing.gutter },
});
