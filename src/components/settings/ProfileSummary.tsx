import { View } from 'react-native';

import type { User } from '../../api/schema.gen';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Avatar, Text } from '../ui';

export function ProfileSummary({ user }: { user: User }) {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <View style={styles.ring}>
        <Avatar user={user} size={72} />
      </View>
      <Text variant="title" align="center" style={styles.line}>
        {user.displayName}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center" selectable style={styles.line}>
        {user.email}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { alignItems: 'center', padding: spacing.lg },
  ring: {
    padding: spacing.xs,
    marginBottom: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.round,
  },
  line: { alignSelf: 'stretch' },
}));
