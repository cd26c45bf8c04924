import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Project } from '../../api/schema.gen';
import { useProjectInvitations } from '../../hooks/invitations/useProjectInvitations';
import { useMembers } from '../../hooks/members/useMembers';
import { useWorkloads } from '../../hooks/people/useWorkloads';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { radii, sizes, spacing } from '../../theme';
import type { DateContext, DayKey } from '../../utils/dates';
import {
  Banner,
  Card,
  CardSeparator,
  ErrorState,
  ListRow,
  PullToRefresh,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../ui';
import { InviteeRow } from './InviteeRow';
import { PersonCard } from './PersonCard';

interface PeopleListProps {
  project: Project;
  weekStart: DayKey;
  dateContext: DateContext;
  onManage: (userId: string) => void;
}

export function PeopleList({ project, weekStart, dateContext, onManage }: PeopleListProps) {
  const user = useCurrentUser();
  const { members, isLoading, error, refreshData } = useMembers(project.id);
  const workloads = useWorkloads(project.id, weekStart);
  const { invitations, refreshData: refreshInvitations } = useProjectInvitations(project.id);
  const isOwner = project.role === 'owner';
  const refreshAll = () =>
    Promise.all([refreshData(), workloads.refreshData(), refreshInvitations()]);

  if (isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.skeletonCard}>
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="70%" />
            <SkeletonBlock height={40} radius={radii.control} />
          </Card>
        ))}
      </Skeleton>
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshAll} />;

  const footer = (
    <View style={styles.footer}>
      {invitations.map((invitation) => (
        <InviteeRow key={invitation.id} invitation={invitation} canManage={isOwner} />
      ))}
      {members.length === 1 && invitations.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.hint}>
          It’s just you here. Invite people to share the work and see everyone’s week at a glance.
        </Text>
      )}
      {!isOwner && (
        <ListRow
          icon="person-add-outline"
          title="Invite"
          subtitle={`Only ${project.owner.displayName}, the owner, can invite people and change permissions.`}
          divider={false}
          disabled
        />
      )}
    </View>
  );

  return (
    <>
      {workloads.error && (
        <Banner
          icon="alert-circle-outline"
          message="The counts for this week didn’t load."
          action={{ label: 'Retry', onPress: workloads.refreshData }}
        />
      )}
      <FlashList
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member }) => (
          <PersonCard
            projectId={project.id}
            member={member}
            isViewer={member.userId === user.id}
            workload={workloads.workloadsByUserId.get(member.userId)}
            weekStart={weekStart}
            dateContext={dateContext}
            onManage={
              isOwner && member.userId !== user.id ? () => onManage(member.userId) : undefined
            }
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListFooterComponent={footer}
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  skeleton: { padding: spacing.gutter, gap: spacing.md },
  skeletonCard: { gap: spacing.md },
  footer: { marginTop: spacing.sm },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
