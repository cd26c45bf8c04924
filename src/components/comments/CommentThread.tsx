import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Comment, Item } from '../../api/schema.gen';
import { useComments } from '../../hooks/comments/useComments';
import { useMemberLookup } from '../../hooks/items/useMemberLookup';
import { spacing } from '../../theme';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { SectionHeader, SkeletonRows, Text, TextButton } from '../ui';
import { ActivityEntry } from './ActivityEntry';
import { CommentEditSheet } from './CommentEditSheet';
import { CommentEntry } from './CommentEntry';
import { CommentMenu } from './CommentMenu';

export function CommentThread({ item }: { item: Item }) {
  const { comments, isLoading, error, refresh, hasEarlier, isFetchingEarlier, fetchEarlier } =
    useComments(item.projectId, item.id);
  const { getName } = useMemberLookup(item.projectId);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const [editedComment, setEditedComment] = useState<Comment | null>(null);

  const isComplete = !isLoading && !error && !hasEarlier;
  const commentCount = isComplete
    ? comments.filter(({ kind }) => kind !== 'activity').length
    : item.commentCount;
  const hasUnloadedComments = !isComplete && commentCount > 0;

  return (
    <>
      <SectionHeader title="Comments" detail={commentCount || undefined} />
      <View style={styles.thread}>
        {hasUnloadedComments && isLoading && <SkeletonRows rowCount={Math.min(commentCount, 3)} />}
        {hasUnloadedComments && error && (
          <View style={styles.notice}>
            <Text variant="secondary" color="textSecondary" align="center">
              {getErrorMessage(error)}
            </Text>
            <TextButton label="Retry" onPress={refresh} />
          </View>
        )}
        {hasEarlier && (
          <TextButton
            label="Show earlier"
            loading={isFetchingEarlier}
            onPress={() => runReportingErrors(fetchEarlier())}
          />
        )}
        {comments.map((comment) =>
          comment.activity ? (
            <ActivityEntry
              key={comment.id}
              comment={comment}
              activity={comment.activity}
              getName={getName}
            />
          ) : (
            <CommentEntry key={comment.id} comment={comment} onOpenMenu={setMenuComment} />
          ),
        )}
        {comments.length === 0 && !hasUnloadedComments && (
          <Text variant="secondary" color="textSecondary" align="center" style={styles.notice}>
            No comments yet. Type @ to bring someone in.
          </Text>
        )}
      </View>
      {menuComment && (
        <CommentMenu
          item={item}
          comment={menuComment}
          onEdit={() => setEditedComment(menuComment)}
          onClose={() => setMenuComment(null)}
        />
      )}
      {editedComment && (
        <CommentEditSheet
          item={item}
          comment={editedComment}
          onClose={() => setEditedComment(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  notice: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
