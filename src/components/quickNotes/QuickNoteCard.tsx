import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuickNoteSummary } from '../../api/schema.gen';
import { useNow } from '../../hooks/dates/useNow';
import { useAccount } from '../../hooks/useAccount';
import { RETURN_IF_OPEN } from '../../navigation/returnIfOpen';
import type { Local } from '../../offline/types';
import { spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { describeAuthor, getNoteTitle } from '../../utils/quickNotes/noteLabels';
import { MetadataLabel, SyncStateLabel } from '../items/MetadataLabel';
import { Card, Text, Touchable } from '../ui';
import { NoteMetadata } from './NoteMetadata';

export const QuickNoteCard = memo(function QuickNoteCard({
  note,
}: {
  note: Local<QuickNoteSummary>;
}) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const editedAgo = formatTimeAgo(note.updatedAt, useNow());

  return (
    <Touchable
      style={styles.touchable}
      onPress={() =>
        navigation.navigate(
          'QuickNoteEditor',
          { projectId: note.projectId, noteId: note.id },
          RETURN_IF_OPEN,
        )
      }
    >
      <Card style={styles.card}>
        <Text variant="title" numberOfLines={2}>
          {getNoteTitle(note)}
        </Text>
        {!!note.excerpt && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {note.excerpt}
          </Text>
        )}
        <View style={styles.footer}>
          <NoteMetadata note={note} />
          <View style={styles.lastEdit}>
            <MetadataLabel
              text={`Edited ${editedAgo} by ${describeAuthor(note.updatedBy, userId)}`}
            />
            <SyncStateLabel syncState={note.syncState} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchable: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  card: { gap: spacing.xs },
  footer: { gap: spacing.xs, marginTop: spacing.sm },
  lastEdit: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
});
