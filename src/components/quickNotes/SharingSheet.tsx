import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuickNote, QuickNoteEditScope, QuickNoteViewScope } from '../../api/schema.gen';
import { useMembers } from '../../hooks/members/useMembers';
import { useProject } from '../../hooks/projects/useProject';
import { useNoteLink } from '../../hooks/quickNotes/useNoteLink';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import type { SharingPatch } from '../../utils/quickNotes/localNote';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { AssigneeSheet } from '../items/pickers/AssigneeSheet';
import { Banner, ButtonPair, ListRow, Sheet, TextButton } from '../ui';
import { ScopeOptions } from './ScopeOptions';

const VIEW_OPTIONS = [
  ['contributors', 'Listed contributors only'],
  ['project', 'Everyone in the project'],
  ['link', 'Anyone with the link'],
] as const;

interface SharingSheetProps {
  note: QuickNote;
  updateSharing: (patch: SharingPatch) => Promise<void>;
  onClose: () => void;
}

export function SharingSheet({ note, updateSharing, onClose }: SharingSheetProps) {
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const { project } = useProject(note.projectId);
  const { members } = useMembers(note.projectId);
  const link = useNoteLink(note, updateSharing);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isNoteOwner = note.ownerId === userId;
  const hasLink = note.viewScope === 'link';
  const canShareLink = hasLink || isNoteOwner;
  const canControlLink = isNoteOwner || project?.role === 'owner';
  const ownerName =
    members.find((member) => member.userId === note.ownerId)?.displayName ?? 'the note’s owner';
  const listedNames = members
    .filter((member) => note.editorIds.includes(member.userId))
    .map((member) => member.displayName);

  const changeSharing = (patch: SharingPatch) => runReportingErrors(updateSharing(patch));

  function selectViewScope(viewScope: QuickNoteViewScope) {
    void runReportingErrors(
      viewScope === 'link' ? link.enableLink() : updateSharing({ viewScope }),
    );
  }

  function selectEditScope(editScope: QuickNoteEditScope) {
    const applyPatch = editScope === 'link' ? link.enableLink : updateSharing;
    void runReportingErrors(applyPatch({ editScope }));
  }

  return (
    <>
      <Sheet title="Sharing" onClose={onClose}>
        {!isNoteOwner && (
          <Banner icon="lock-closed" message={`Only ${ownerName} can change who has access.`} />
        )}
        {!isOnline && canShareLink && (
          <Banner
            icon="cloud-offline-outline"
            message="Changes here, and new links, take effect when you’re back online."
          />
        )}
        <ScopeOptions
          title="Who can view"
          options={VIEW_OPTIONS}
          value={note.viewScope}
          disabled={!isNoteOwner}
          onChange={selectViewScope}
        />
        <ScopeOptions<QuickNoteEditScope>
          title="Who can edit"
          options={[
            ['owner', isNoteOwner ? 'Only me' : `Only ${ownerName}`],
            ['listed', 'Listed contributors'],
            ['link', 'Anyone with the link'],
          ]}
          value={note.editScope}
          disabled={!isNoteOwner}
          onChange={selectEditScope}
        />
        {(note.viewScope === 'contributors' || note.editScope === 'listed') && (
          <ListRow
            icon="people-outline"
            title={isNoteOwner ? 'Choose contributors' : 'Contributors'}
            subtitle={listedNames.join(', ') || 'Nobody is listed yet'}
            divider={false}
            onPress={isNoteOwner ? () => setIsPickerOpen(true) : undefined}
          />
        )}
        <View style={styles.actions}>
          <ButtonPair
            secondary={{
              label: 'Copy link',
              disabled: !canShareLink,
              onPress: () => runReportingErrors(link.copyUrl()),
            }}
            primary={{
              label: 'Share link',
              icon: 'share-outline',
              disabled: !canShareLink,
              onPress: () => runReportingErrors(link.shareUrl()),
            }}
          />
          {hasLink && (
            <View style={styles.linkActions}>
              <TextButton
                label="Reset link"
                disabled={!canControlLink}
                onPress={() => runReportingErrors(link.resetLink())}
              />
              {canControlLink && !isNoteOwner && (
                <TextButton
                  label="Turn off link"
                  color="danger"
                  onPress={() => changeSharing({ viewScope: 'project' })}
                />
              )}
            </View>
          )}
        </View>
      </Sheet>
      {isPickerOpen && (
        <AssigneeSheet
          title="Listed contributors"
          projectId={note.projectId}
          excludedUserId={note.ownerId}
          selectedIds={note.editorIds}
          onChange={(editorIds) => changeSharing({ editorIds })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  linkActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
  },
});
