import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comment, Item } from '../../api/schema.gen';
import { useComments } from '../../hooks/comments/useComments';
import { useMemberLookup } from '../../hooks/items/useMemberLookup';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { formatCount } from '../../utils/text';
import { SectionHeader, SkeletonRows, Text, TextButton } from '../ui';
import { ActivityEntry } from './ActivityEntry';
import { CommentEditSheet } from './CommentEditSheet';
import { CommentEntry } from './CommentEntry';
import { CommentMenu } from './CommentMenu';

export function CommentThread({ item }: { item: Item }) {
  const thread = useComments(item.projectId, item.id);
  const { comments, isLoading, hasEarlier, isFetchingEarlier, fetchEarlier } = thread;
  const isOnline = useIsOnline();
  const { listNames } = useMemberLookup(item.projectId);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const [editedComment, setEditedComment] = useState<Comment | null>(null);

  const isComplete = !isLoading && !thread.hasFetchFailed && !hasEarlier;
  const missingCount = isComplete ? 0 : Math.max(0, item.commentCount - thread.cachedCount);
  const commentCount = comments.filter(({ kind }) => kind !== 'activity').length + missingCount;

  return (
    <>
      <SectionHeader title="Comments" detail={commentCount || undefined} />
      <View style={styles.thread}>
        {missingCount > 0 && isLoading && <SkeletonRows rowCount={Math.min(missingCount, 3)} />}
        {missingCount > 0 && thread.hasFetchFailed && (
          <View style={styles.notice}>
            <Text variant="secondary" color="textSecondary" align="center">
              {isOnline
                ? `Couldn’t load ${formatCount(missingCount, 'comment')}.`
                : `${formatCount(missingCount, 'comment')} will load when you’re back online.`}
            </Text>
            {isOnline && <TextButton label="Retry" onPress={thread.refreshData} />}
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
              listNames={listNames}
            />
          ) : (
            <CommentEntry key={comment.id} comment={comment} onOpenMenu={setMenuComment} />
          ),
        )}
        {comments.length === 0 && missingCount === 0 && (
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
