import { StyleSheet, View } from 'react-native';

import type { Item } from '../../../api/schema.gen';
import { useItemViewers } from '../../../hooks/items/useItemViewers';
import { useMemberLookup } from '../../../hooks/items/useMemberLookup';
import { useMembers } from '../../../hooks/members/useMembers';
import { useProject } from '../../../hooks/projects/useProject';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { spacing } from '../../../theme';
import { listCalendarNames } from '../../../utils/items/externalRefs';
import { joinNames } from '../../../utils/joinNames';
import { Icon, Text, type IconName } from '../../ui';

function AudienceHint({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} style={styles.icon} />
      <Text variant="metadata" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function describeReaders({ readByIds, assigneeIds }: Item, formatNames: (ids: string[]) => string) {
  const readerNames = formatNames(readByIds);
  const awaitedNames = formatNames(assigneeIds.filter((id) => !readByIds.includes(id)));
  const sentences = [
    readerNames && `Read by ${readerNames}`,
    awaitedNames && `Not yet read by ${awaitedNames}`,
  ];
  return sentences.filter(Boolean).join(' · ') || 'Nobody has marked this as read';
}

/** Says who can see the item, who has read it, and which calendars hold it. */
export function ItemAudience({ item }: { item: Item }) {
  const { project } = useProject(item.projectId);
  const { members } = useMembers(item.projectId);
  const currentUser = useCurrentUser();
  const { listNames } = useMemberLookup(item.projectId);
  const viewerNames = useItemViewers(item.projectId, item).map((user) => user.displayName);
  const calendarNames = joinNames(listCalendarNames(item.externalRefs));
  const privateViewers =
    members.length > 0
      ? joinNames(['you', ...viewerNames])
      : 'its creator, assignees and the owner';

  function formatReaderNames(userIds: string[]): string {
    const otherNames = listNames(userIds.filter((id) => id !== currentUser.id));
    return joinNames(userIds.includes(currentUser.id) ? ['you', ...otherNames] : otherNames);
  }

  return (
    <View style={styles.container}>
      {item.type === 'note' && (
        <AudienceHint icon="checkmark-done" text={describeReaders(item, formatReaderNames)} />
      )}
      {!!calendarNames && <AudienceHint icon="sync" text={`Synced with ${calendarNames}`} />}
      {project?.visibility === 'transparent' && (
        <AudienceHint icon="eye-outline" text={`Visible to everyone in ${project.name}`} />
      )}
      {project?.visibility === 'private' && (
        <AudienceHint icon="lock-closed-outline" text={`Visible only to ${privateViewers}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  hint: { flexDirection: 'row', gap: spacing.md },
  icon: { width: 22, marginTop: 1, textAlign: 'center' },
  text: { flex: 1 },
});
