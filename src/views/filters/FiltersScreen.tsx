import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { FilterScope } from '../../api/schema.gen';
import { FilterRow } from '../../components/filters/FilterRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  PullToRefresh,
  Screen,
  SectionHeader,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useFilterMutations } from '../../hooks/filters/useFilterMutations';
import { useFilters } from '../../hooks/filters/useFilters';
import { useProjects } from '../../hooks/projects/useProjects';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { runReportingErrors } from '../../utils/runReportingErrors';

const SECTIONS: { scope: FilterScope; title: string; detail: string }[] = [
  { scope: 'personal', title: 'Personal', detail: 'Only you' },
  { scope: 'project', title: 'Project', detail: 'Everyone in the project' },
];

export function FiltersScreen({ route, navigation }: ScreenProps<'Filters'>) {
  const projectId = route.params?.projectId;
  const { filters, isLoading, error, refreshData } = useFilters(projectId);
  const { updateFilter } = useFilterMutations();
  const { projects } = useProjects();

  const getProjectName = (id?: string | null) =>
    projects.find((project) => project.id === id)?.name;
  const openEditor = (filterId?: string) =>
    navigation.navigate('FilterEditor', { projectId, filterId });

  function renderSection({ scope, title, detail }: (typeof SECTIONS)[number]) {
    const sectionFilters = filters.filter((filter) => filter.scope === scope);
    if (sectionFilters.length === 0) return null;
    return (
      <Fragment key={scope}>
        <SectionHeader title={title} detail={detail} />
        {sectionFilters.map((filter) => (
          <FilterRow
            key={filter.id}
            filter={filter}
            projectName={
              filter.projectId === projectId
                ? undefined
                : (getProjectName(filter.projectId) ?? 'All projects')
            }
            onPress={() => openEditor(filter.id)}
            onChangeDefault={(isDefault) => runReportingErrors(updateFilter(filter, { isDefault }))}
          />
        ))}
      </Fragment>
    );
  }

  function renderContent() {
    if (filters.length > 0) {
      return (
        <ScrollView refreshControl={<PullToRefresh onRefresh={refreshData} />}>
          {SECTIONS.map(renderSection)}
          <Text variant="metadata" color="textSecondary" style={styles.hint}>
            Star a filter to make it your default. Focus applies it across all your projects.
          </Text>
        </ScrollView>
      );
    }
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
    if (isLoading) return <SkeletonRows rowCount={4} />;
    return (
      <EmptyState
        drawing="filter"
        title="No saved filters yet"
        message="Save a mix of types, statuses and tags, and it’s one tap away."
        action={{ label: 'Create filter', onPress: () => openEditor() }}
      />
    );
  }

  return (
    <Screen insetBottom>
      <Header
        title="Filters"
        subtitle={getProjectName(projectId) ?? 'All projects'}
        actions={
          <IconButton icon="add" label="New filter" size={28} onPress={() => openEditor()} />
        }
      />
      <SyncBanner />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.gutter } });
