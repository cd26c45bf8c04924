import { ScrollView, StyleSheet } from 'react-native';

import type { FocusSection, Project } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import type { Focus } from '../../hooks/focus/useFocus';
import { useMoveOverdueItems } from '../../hooks/focus/useMoveOverdueItems';
import { IncompleteListNotice } from '../items/IncompleteListNotice';
import { ItemSectionList, type ItemSection } from '../items/ItemSectionList';
import { EmptyState, PullToRefresh, TextButton } from '../ui';

function FinishedState({ hasDoneItems }: { hasDoneItems: boolean }) {
  return hasDoneItems ? (
    <EmptyState
      inline
      drawing="done"
      title="All done for today"
      message="Enjoy the rest of your day."
    />
  ) : (
    <EmptyState
      inline
      drawing="today"
      title="Nothing to do today"
      message="Whatever is due in any of your projects shows up here. Tap + to plan something."
    />
  );
}

export function FocusList({ focus, projects }: { focus: Focus; projects: Project[] }) {
  const { today } = useDateContext();
  const moveOverdueItems = useMoveOverdueItems(focus);

  function createSection(key: FocusSection, header: Partial<ItemSection>): ItemSection {
    const unloadedCount = focus.unloadedCounts[key];
    const footer = (
      <TextButton
        label={`Show more (${unloadedCount})`}
        loading={focus.isFetchingNextPage}
        onPress={() => focus.fetchNextPage()}
      />
    );
    return { key, items: focus.sections[key], ...header, ...(unloadedCount > 0 && { footer }) };
  }

  const sections = [
    createSection('overdue', {
      title: 'Overdue',
      color: 'danger',
      action: moveOverdueItems && { label: 'Move to today', onPress: moveOverdueItems },
    }),
    createSection('today', { title: 'Today', impliedDay: today }),
    createSection('doneToday', { title: 'Done today', impliedDay: today }),
  ].filter(({ items }) => items.length > 0);

  if (sections.length === 0) {
    return (
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={focus.refreshData} />}
        contentContainerStyle={styles.centered}
      >
        <FinishedState hasDoneItems={false} />
        {focus.isIncomplete && <IncompleteListNotice />}
      </ScrollView>
    );
  }

  return (
    <ItemSectionList
      projects={projects}
      sections={sections}
      onRefresh={focus.refreshData}
      ListFooterComponent={focus.isIncomplete ? <IncompleteListNotice /> : null}
      ListHeaderComponent={
        focus.toDoCount === 0 ? <FinishedState hasDoneItems={focus.doneCount > 0} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1 } });
