import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemberLookup } from '../../../hooks/items/useMemberLookup';
import type { SelectionProps } from '../../../hooks/items/useSelectionDraft';
import { spacing } from '../../../theme';
import { joinNames } from '../../../utils/joinNames';
import { formatCount } from '../../../utils/text';
import { Avatar, ListRow, Text } from '../../ui';
import { ChipGroup } from '../ChipGroup';
import { AssigneeSheet } from '../pickers/AssigneeSheet';

const MAX_VISIBLE_ASSIGNEES = 6;

export function AssigneesRow(props: Omit<SelectionProps, 'onClose'> & { projectId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { projectId, selectedIds } = props;
  const { isLoaded, getUsers } = useMemberLookup(projectId);
  const users = getUsers(selectedIds);
  const names = joinNames(users.map(({ displayName }) => displayName));
  const hiddenCount = users.length - MAX_VISIBLE_ASSIGNEES;
  const placeholder =
    !isLoaded && selectedIds.length > 0
      ? formatCount(selectedIds.length, 'assignee')
      : 'Assign people';

  return (
    <>
      <ListRow
        aria-label={names ? `Assigned to ${names}` : placeholder}
        icon="people-outline"
        onPress={() => setIsOpen(true)}
      >
        <ChipGroup style={styles.users}>
          {users.length === 0 && <Text color="textSecondary">{placeholder}</Text>}
          {users.slice(0, MAX_VISIBLE_ASSIGNEES).map((user) => (
            <View key={user.id} style={styles.user}>
              <Avatar user={user} size={24} />
              <Text numberOfLines={1} style={styles.name}>
                {user.displayName.split(' ')[0]}
              </Text>
            </View>
          ))}
          {hiddenCount > 0 && <Text color="textSecondary">+{hiddenCount}</Text>}
        </ChipGroup>
      </ListRow>
      {isOpen && <AssigneeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  users: { columnGap: spacing.md, rowGap: spacing.sm },
  user: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
