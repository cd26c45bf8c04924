import { memo } from 'react';
import { View } from 'react-native';

import type { Notification } from '../../api/schema.gen';
import { useNow } from '../../hooks/dates/useNow';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Avatar, Icon, Text, Touchable } from '../ui';
import { describeNotification, NOTIFICATION_KINDS } from './describeNotification';

const AVATAR_SIZE = 40;
const KIND_BADGE_SIZE = 22;

interface NotificationRowProps {
  notification: Notification;
  onPress(notification: Notification): void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, read, actorId, actorName, excerpt, itemId, projectName, createdAt } = notification;
  const { icon, color } = NOTIFICATION_KINDS[kind];
  const { event, subject } = describeNotification(notification);
  const timeAgo = formatTimeAgo(createdAt, useNow());
  const source = itemId ? projectName : 'Invitation';
  const kindFill = { backgroundColor: colors[color] };

  return (
    <Touchable
      feedback="highlight"
      aria-label={[!read && 'Unread', `${event} ${subject}`, excerpt, source, timeAgo]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      {actorId && actorName ? (
        <View>
          <Avatar user={{ id: actorId, displayName: actorName }} size={AVATAR_SIZE} />
          <View style={[styles.kindBadge, kindFill]}>
            <Icon name={icon} size={11} color="chrome" />
          </View>
        </View>
      ) : (
        <View style={[styles.kindCircle, kindFill]}>
          <Icon name={icon} size={20} color="chrome" />
        </View>
      )}
      <View style={styles.content}>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {event}
        </Text>
        <Text weight={read ? 'regular' : 'semiBold'} numberOfLines={2}>
          {subject}
        </Text>
        {!!excerpt && (
          <Text variant="secondary" numberOfLines={2} style={styles.excerpt}>
            {excerpt}
          </Text>
        )}
        <View style={styles.context}>
          <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.source}>
            {source}
          </Text>
          <Text variant="metadata" color="textSecondary" style={styles.time}>
            · {timeAgo}
          </Text>
        </View>
      </View>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  kindCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  kindBadge: {
    position: 'absolute',
    right: -8,
    bottom: -9,
    width: KIND_BADGE_SIZE,
    height: KIND_BADGE_SIZE,
    borderRadius: KIND_BADGE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 2 },
  context: { flexDirection: 'row', gap: spacing.xs },
  source: { flexShrink: 1 },
  time: { flexShrink: 0 },
  excerpt: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  dot: { width: 10, height: 10, borderRadius: 5, marginTop: spacing.xs },
  unreadDot: { backgroundColor: colors.accent },
}));
