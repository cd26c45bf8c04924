import { StyleSheet, View } from 'react-native';

import type { Activity, Comment } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { spacing } from '../../theme';
import { describeActivity } from '../../utils/comments/describeActivity';
import { formatTimestamp } from '../../utils/dates';
import { Icon, Text, type IconName } from '../ui';

function getActivityIcon({ status, schedule }: Activity): IconName {
  if (status === 'completed' || status === 'read') return 'checkmark-circle-outline';
  if (status) return 'arrow-undo-outline';
  return schedule ? 'time-outline' : 'people-outline';
}

interface ActivityEntryProps {
  comment: Comment;
  activity: Activity;
  listNames: (userIds: string[]) => string[];
}

export function ActivityEntry({ comment, activity, listNames }: ActivityEntryProps) {
  const context = useDateContext();
  const description = describeActivity(activity, listNames, context);

  return (
    <View style={styles.entry}>
      <Icon name={getActivityIcon(activity)} size={16} style={styles.icon} />
      <Text variant="metadata" color="textSecondary" style={styles.text}>
        {comment.authorName} {description}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {formatTimestamp(comment.createdAt, context)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  icon: { width: 32, marginTop: 1, textAlign: 'center' },
  text: { flex: 1 },
});
