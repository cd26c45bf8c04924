import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Project, UserSummary } from '../../api/schema.gen';
import { useRemovalPreview, useRemoveMember } from '../../hooks/members/useMemberMutations';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme';
import { listRemovalEffects } from '../../utils/people/removalEffects';
import { formatCount } from '../../utils/text';
import {
  Button,
  Card,
  CheckboxRow,
  RequestError,
  Sheet,
  showSnackbar,
  Spinner,
  Text,
  TextButton,
} from '../ui';

interface RemovalSheetProps {
  project: Project;
  /** The contributor to remove, or the viewer, who then leaves. */
  person: UserSummary;
  onRemoved: () => void;
  onClose: () => void;
}

function getLabels(project: Project, person: UserSummary, isLeaving: boolean) {
  return isLeaving
    ? {
        title: `Leave “${project.name}”?`,
        message: `You’ll lose access at once, and will need a new invitation from ${project.owner.displayName} to return. Your Taks and comments stay.`,
        action: 'Leave project',
        result: `You left “${project.name}”.`,
      }
    : {
        title: `Remove ${person.displayName}?`,
        message: 'They’ll lose access at once. Their Taks and comments stay.',
        action: 'Remove',
        result: `Removed ${person.displayName}.`,
      };
}

export function RemovalSheet({ project, person, onRemoved, onClose }: RemovalSheetProps) {
  const isLeaving = useCurrentUser().id === person.id;
  const labels = getLabels(project, person, isLeaving);
  const {
    data: preview,
    error: previewError,
    isLoading,
    refetch,
  } = useRemovalPreview(project.id, person.id);
  const [resetsNoteLinks, setResetsNoteLinks] = useState(true);
  const removal = useRemoveMember(project.id, person.id, () => {
    showSnackbar({ message: labels.result });
    onRemoved();
  });
  const effects = preview ? listRemovalEffects(preview) : [];
  const linkCount = isLeaving ? 0 : (preview?.noteLinkCount ?? 0);

  return (
    <Sheet padded title={labels.title} onClose={onClose}>
      <Text color="textSecondary">{labels.message}</Text>
      {isLoading && <Spinner />}
      {effects.length > 0 && (
        <Card style={styles.effects}>
          {effects.map((effect) => (
            <Text key={effect} variant="secondary">
              {effect}
            </Text>
          ))}
        </Card>
      )}
      {linkCount > 0 && (
        <CheckboxRow
          label={`Reset ${formatCount(linkCount, 'quick-note link')} that they know`}
          subtitle="The old links stop working for everyone who has them."
          checked={resetsNoteLinks}
          onChange={setResetsNoteLinks}
          style={styles.fullWidth}
        />
      )}
      <RequestError error={removal.error ?? previewError} />
      {!preview && previewError ? (
        <Button label="Retry" onPress={() => refetch()} />
      ) : (
        <Button
          label={labels.action}
          variant="danger"
          disabled={!preview}
          loading={removal.isPending}
          onPress={() => removal.mutate(linkCount > 0 && resetsNoteLinks)}
        />
      )}
      <TextButton label="Cancel" color="textSecondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  effects: { gap: spacing.sm },
  fullWidth: { marginHorizontal: -spacing.gutter },
});
