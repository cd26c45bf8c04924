import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Member, Project } from '../../api/schema.gen';
import { useTransferProject } from '../../hooks/members/useMemberMutations';
import { spacing } from '../../theme';
import { ListRow, Sheet, Spinner, Text } from '../ui';
import { PermissionRows } from './PermissionRows';
import { RemovalSheet } from './RemovalSheet';

interface MemberSheetProps {
  project: Project;
  member: Member;
  onClose: () => void;
}

/** The owner's controls for one contributor. */
export function MemberSheet({ project, member, onClose }: MemberSheetProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  const { transferProject, isTransferring } = useTransferProject(project, onClose);

  if (isRemoving) {
    const person = { id: member.userId, displayName: member.displayName };
    return <RemovalSheet project={project} person={person} onRemoved={onClose} onClose={onClose} />;
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Text variant="secondary" color="textSecondary" selectable style={styles.email}>
        {member.email}
      </Text>
      <PermissionRows projectId={project.id} member={member} />
      <ListRow
        icon="key-outline"
        title="Make owner"
        disabled={isTransferring}
        trailing={isTransferring ? <Spinner /> : null}
        onPress={() => transferProject(member)}
      />
      <ListRow
        icon="person-remove-outline"
        title="Remove from project"
        color="danger"
        divider={false}
        trailing={null}
        onPress={() => setIsRemoving(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  email: { marginHorizontal: spacing.gutter, marginTop: -spacing.sm, marginBottom: spacing.sm },
});
