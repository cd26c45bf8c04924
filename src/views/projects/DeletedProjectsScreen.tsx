import { FlatList, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { DeletedProject } from '../../api/schema.gen';
import { Cover } from '../../components/projects/Cover';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  ListRow,
  PullToRefresh,
  Screen,
  SkeletonRows,
  TextButton,
} from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useDeletedProjects, useRestoreProject } from '../../hooks/projects/useProjectDeletion';
import { radii } from '../../theme';
import { formatDay, getDayKey } from '../../utils/dates';

export function DeletedProjectsScreen() {
  return (
    <Screen insetBottom>
      <Header title="Deleted projects" />
      <SyncBanner />
      <DeletedProjectList />
    </Screen>
  );
}

function DeletedProjectList() {
  const { deletedProjects, isLoading, error, refreshData } = useDeletedProjects();

  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
  if (deletedProjects.length === 0) {
    return (
      <EmptyState
        drawing="trash"
        title="No deleted projects"
        message="A project that you delete stays here for 30 days, so you can bring it back."
      />
    );
  }

  return (
    <FlatList
      data={deletedProjects}
      renderItem={({ item }) => <DeletedProjectRow project={item} />}
      refreshControl={<PullToRefresh onRefresh={refreshData} />}
    />
  );
}

function DeletedProjectRow({ project }: { project: DeletedProject }) {
  const dateContext = useDateContext();
  const restoration = useRestoreProject(project.id);
  const purgeDay = getDayKey(project.purgeAt, dateContext.timeZone);

  return (
    <ListRow
      leading={<Cover cover={project.cover} style={styles.cover} />}
      title={project.name}
      subtitle={`Kept until ${formatDay(purgeDay, dateContext)}`}
      trailing={
        <TextButton
          label="Restore"
          aria-label={`Restore ${project.name}`}
          loading={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ cover: { width: 40, height: 40, borderRadius: radii.control } });
