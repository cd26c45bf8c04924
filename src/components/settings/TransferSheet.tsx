import { getErrorMessage } from '../../api/errorMessages';
import type { Project } from '../../api/schema.gen';
import { useTransferProject } from '../../hooks/members/useMemberMutations';
import { useMembers } from '../../hooks/members/useMembers';
import { Avatar, ErrorState, ListRow, Sheet, SkeletonRows } from '../ui';

export function TransferSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { members, isLoading, error, refreshData } = useMembers(project.id);
  const { transferProject, isTransferring } = useTransferProject(project, onClose);
  const contributors = members.filter(({ role }) => role === 'contributor');

  return (
    <Sheet title={`Who should own “${project.name}”?`} onClose={onClose}>
      {isLoading && <SkeletonRows rowCount={2} />}
      {error && <ErrorState inline message={getErrorMessage(error)} onRetry={refreshData} />}
      {contributors.map((member) => (
        <ListRow
          key={member.userId}
          leading={<Avatar user={{ id: member.userId, displayName: member.displayName }} />}
          title={member.displayName}
          subtitle={member.email}
          divider={false}
          disabled={isTransferring}
          onPress={() => transferProject(member)}
        />
      ))}
    </Sheet>
  );
}
