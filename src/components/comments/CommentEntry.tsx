import { memo } from 'react';
import { View } from 'react-native';

import type { Comment } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import type { Local } from '../../offline/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dates';
import { ChipGroup } from '../items/ChipGroup';
import { SyncStateLabel } from '../items/MetadataLabel';
import { Avatar, IconButton, Text } from '../ui';
import { LinkedText } from './LinkedText';

function describeConflict({ conflictField }: Comment): string {
  const subject = { title: 'title', body: 'text', event: 'version' }[conflictField ?? 'body'];
  return `Two edits overlapped. This ${subject} was replaced, and is kept here:`;
}

interface CommentEntryProps {
  comment: Local<Comment>;
  onOpenMenu: (comment: Comment) => void;
}

export const CommentEntry = memo(function CommentEntry({ comment, onOpenMenu }: CommentEntryProps) {
  const styles = useStyles();
  const context = useDateContext();
  const { authorId, authorName } = comment;
  const isConflict = comment.kind === 'conflict';

  return (
    <View style={styles.entry}>
      <Avatar user={{ id: authorId, displayName: authorName }} />
      <View style={styles.lines}>
        <ChipGroup style={styles.byline}>
          <Text variant="secondary" weight="semiBold">
            {authorName}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {formatTimestamp(comment.createdAt, context)}
            {comment.editedAt && ' · edited'}
          </Text>
          <SyncStateLabel syncState={comment.syncState} />
        </ChipGroup>
        <View style={isConflict && styles.conflict}>
          {isConflict && (
            <Text variant="metadata" weight="medium" color="warning">
              {describeConflict(comment)}
            </Text>
          )}
          <LinkedText
            text={comment.text}
            mentions={comment.mentions}
            color={comment.kind === 'system' ? 'textSecondary' : 'text'}
          />
        </View>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${authorName}’s comment`}
        color="textSecondary"
        size={18}
        onPress={() => onOpenMenu(comment)}
        style={styles.menuButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  entry: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: 2 },
  byline: { paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', top: -spacing.xs, right: spacing.xs },
  conflict: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
