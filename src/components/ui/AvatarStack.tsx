import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '../../theme';
import { Avatar, type AvatarUser } from './Avatar';
import { Text } from './Text';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  /** The number of people, when `users` holds only some of them. */
  totalCount?: number;
  maxCount?: number;
  size?: number;
  /** The color behind the stack, which separates overlapping avatars. */
  ringColor?: ColorName;
}

export function AvatarStack({
  users,
  totalCount = users.length,
  maxCount = 3,
  size = 24,
  ringColor = 'background',
}: AvatarStackProps) {
  const { colors } = useTheme();
  if (users.length === 0) return null;

  const visibleUsers = users.slice(0, maxCount);
  const hiddenCount = totalCount - visibleUsers.length;
  const names = visibleUsers.map((user) => user.displayName).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={hiddenCount > 0 ? `${names} and ${hiddenCount} more` : names}
      style={styles.stack}
    >
      {visibleUsers.map((user, index) => (
        <View
          key={user.id}
          style={[styles.ring, { backgroundColor: colors[ringColor] }, index > 0 && styles.overlap]}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="badge" color="textSecondary" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 1.5, borderRadius: radii.round },
  overlap: { marginLeft: -4 },
  hiddenCount: { marginLeft: spacing.xs },
});
