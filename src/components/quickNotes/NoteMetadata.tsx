import { StyleSheet, View } from 'react-native';

import type { QuickNoteSummary, QuickNoteViewScope } from '../../api/schema.gen';
import { describeAudience } from '../../utils/quickNotes/noteLabels';
import { MetadataLabel } from '../items/MetadataLabel';
import { TagLabels } from '../items/TagLabels';
import type { IconName } from '../ui';

const AUDIENCE_ICONS: Record<QuickNoteViewScope, IconName> = {
  contributors: 'lock-closed',
  project: 'people',
  link: 'link',
};

/** Who can see a note, and its tags. */
export function NoteMetadata({ note }: { note: QuickNoteSummary }) {
  return (
    <View style={styles.line}>
      <MetadataLabel
        emphasized
        icon={AUDIENCE_ICONS[note.viewScope]}
        text={describeAudience(note)}
        color={note.viewScope === 'link' ? 'accent' : 'textSecondary'}
      />
      <TagLabels projectId={note.projectId} tagIds={note.tagIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
});
