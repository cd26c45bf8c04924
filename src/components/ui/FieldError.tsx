import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);

  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
