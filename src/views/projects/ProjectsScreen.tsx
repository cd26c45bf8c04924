import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { HomeHeader } from '../../components/home/HomeHeader';
import { InvitationCard } from '../../components/projects/InvitationCard';
import { ProjectCard, ProjectCardsSkeleton } from '../../components/projects/ProjectCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  CardSeparator,
  EmptyState,
  ErrorState,
  FloatingButton,
  PullToRefresh,
  Screen,
} from '../../components/ui';
import { useReceivedInvitations } from '../../hooks/invitations/useReceivedInvitations';
import { useProjects } from '../../hooks/projects/useProjects';
import { sizes, spacing } from '../../theme';

export function ProjectsScreen() {
  return (
    <Screen>
      <HomeHeader />
      <SyncBanner />
      <ProjectList />
    </Screen>
  );
}

function ProjectList() {
  const navigation = useNavigation();
  const { projects, isLoading, error, refreshData } = useProjects();
  const { invitations, refreshData: refreshInvitations } = useReceivedInvitations();
  const openProject = useCallback(
    (projectId: string) => navigation.navigate('Project', { projectId }),
    [navigation],
  );
  const createAction = {
    label: 'Create project',
    onPress: () => navigation.navigate('ProjectForm', {}),
  };
  const hasProjects = projects.length > 0;

  if (isLoading) return <ProjectCardsSkeleton />;
  if (error) {
    return (
      <ErrorState
        title="Your projects didn’t load"
        message={getErrorMessage(error)}
        onRetry={refreshData}
      />
    );
  }

  return (
    <>
      <FlashList
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectCard project={item} onPress={openProject} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            inline
            title="No projects yet — create one"
            message="A project keeps tasks, events and notes in one place, for you or a whole team."
            action={createAction}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <PullToRefresh onRefresh={() => Promise.all([refreshData(), refreshInvitations()])} />
        }
        contentContainerStyle={hasProjects ? styles.list : styles.emptyList}
      />
      {hasProjects && <FloatingButton extended {...createAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  emptyList: { flexGrow: 1, padding: spacing.gutter },
});
