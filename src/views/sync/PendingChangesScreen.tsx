import { SectionList, StyleSheet, View } from 'react-native';

import { DraftCard } from '../../components/sync/DraftCard';
import { PendingChangeCard } from '../../components/sync/PendingChangeCard';
import { Banner, EmptyState, Header, Screen, SectionHeader } from '../../components/ui';
import { useClosedDrafts } from '../../hooks/drafts/useClosedDrafts';
import { useProjects } from '../../hooks/projects/useProjects';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useQueueState } from '../../hooks/sync/useQueueState';
import { useAccount } from '../../hooks/useAccount';
import type { EntryStatus } from '../../offline/queue/QueueEntry';
import { spacing, type ColorName } from '../../theme';

const SECTIONS: { title: string; color?: ColorName; statuses: EntryStatus[] }[] = [
  { title: 'Not saved', color: 'danger', statuses: ['refused'] },
  { title: 'Failed', color: 'warning', statuses: ['failed', 'blocked'] },
  { title: 'Waiting', statuses: ['pending'] },
];

export function PendingChangesScreen() {
  const { queue } = useAccount();
  const isOnline = useIsOnline();
  const { entries, isRetrying } = useQueueState(({ entries, isRetrying }) => ({
    entries,
    isRetrying,
  }));
  const { projects } = useProjects();
  const drafts = useClosedDrafts();

  const sections = SECTIONS.map((section) => ({
    ...section,
    key: section.title,
    data: entries.filter(({ status }) => section.statuses.includes(status)),
  })).filter(({ data }) => data.length > 0);

  return (
    <Screen insetBottom>
      <Header title="Pending changes" />
      {(!isOnline || isRetrying) && entries.some(({ status }) => status === 'pending') && (
        <Banner
          icon="cloud-offline-outline"
          message="Waiting changes are safe on this phone, and sync by themselves."
          action={isRetrying ? { label: 'Retry now', onPress: () => queue.flush() } : undefined}
        />
      )}
      {sections.length === 0 && drafts.length === 0 ? (
        <EmptyState
          drawing="done"
          title="Everything is synced"
          message="Changes you make offline wait here until you’re back."
        />
      ) : (
        <SectionList
          sections={sections}
          ListHeaderComponent={
            drafts.length > 0 ? (
              <>
                <SectionHeader title="Drafts" detail={drafts.length} />
                {drafts.map((draft) => (
                  <DraftCard key={draft.key} draft={draft} />
                ))}
                <View style={styles.sectionFooter} />
              </>
            ) : null
          }
          keyExtractor={({ sequence }) => String(sequence)}
          renderSectionHeader={({ section: { title, color, data } }) => (
            <SectionHeader title={title} color={color} detail={String(data.length)} />
          )}
          renderSectionFooter={() => <View style={styles.sectionFooter} />}
          renderItem={({ item: entry }) => (
            <PendingChangeCard
              entry={entry}
              projectName={projects.find(({ id }) => id === entry.variables.projectId)?.name}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionFooter: { height: spacing.md } });
