import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useProjectInvitations } from '../../../hooks/invitations/useProjectInvitations';
import { useSelectionDraft, type SelectionProps } from '../../../hooks/items/useSelectionDraft';
import { useMembers } from '../../../hooks/members/useMembers';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { matchesName } from '../../../utils/items/selection';
import { Avatar, CheckboxRow, Icon, SkeletonRows, TextField } from '../../ui';
import { MAX_PICKER_ROWS, PickerSheet } from './PickerSheet';

const MIN_SEARCHABLE_COUNT = 9;
const AVATAR_SIZE = 26;

interface AssigneeSheetProps extends SelectionProps {
  projectId: string;
  title?: string;
  /** A member who is not offered. */
  excludedUserId?: string;
}

export function AssigneeSheet({
  projectId,
  title = 'Assign to',
  excludedUserId,
  ...props
}: AssigneeSheetProps) {
  const currentUser = useCurrentUser();
  const { members: allMembers, isLoading, error } = useMembers(projectId);
  const { invitations } = useProjectInvitations(projectId);
  const { draftIds, setDraftIds, selectId, applyAndClose } = useSelectionDraft(props);
  const [query, setQuery] = useState('');

  const members = allMembers.filter(({ userId }) => userId !== excludedUserId);
  const matches = members.filter(({ displayName }) => matchesName(displayName, query));
  const invitees = invitations.filter(({ email }) => matchesName(email, query));

  function getHint() {
    if (error) return getErrorMessage(error);
    if (matches.length > MAX_PICKER_ROWS) return 'Type a name to find more people.';
    if (query && matches.length === 0) return 'No member has that name.';
  }

  return (
    <PickerSheet
      title={title}
      hint={getHint()}
      onClose={applyAndClose}
      searchField={
        members.length >= MIN_SEARCHABLE_COUNT && (
          <TextField
            hideLabel
            label="Find a person"
            placeholder="Find a person"
            icon="search"
            autoCorrect={false}
            onChangeText={setQuery}
          />
        )
      }
    >
      {isLoading && <SkeletonRows rowCount={3} />}
      {members.length > 1 && !query && (
        <CheckboxRow
          label="Everyone"
          leading={<Icon name="people-circle-outline" size={AVATAR_SIZE} />}
          checked={members.every(({ userId }) => draftIds.includes(userId))}
          onChange={(checked) => setDraftIds(checked ? members.map(({ userId }) => userId) : [])}
        />
      )}
      {matches.slice(0, MAX_PICKER_ROWS).map(({ userId, displayName }) => (
        <CheckboxRow
          key={userId}
          label={userId === currentUser.id ? `${displayName} (you)` : displayName}
          leading={<Avatar user={{ id: userId, displayName }} size={AVATAR_SIZE} />}
          checked={draftIds.includes(userId)}
          onChange={(checked) => selectId(userId, checked)}
        />
      ))}
      {invitees.slice(0, MAX_PICKER_ROWS).map(({ id, email }) => (
        <CheckboxRow
          key={id}
          disabled
          label={email}
          subtitle="Can be chosen after accepting the invitation"
          leading={<Icon name="mail-outline" size={AVATAR_SIZE} />}
          checked={false}
          onChange={() => undefined}
        />
      ))}
    </PickerSheet>
  );
}
