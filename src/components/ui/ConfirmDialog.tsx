import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { resolveConfirmation, type ConfirmationOptions } from '../../stores/confirmation';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

// Paper's Dialog and Portal require the Material icon font; its Modal does not.
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
}: ConfirmationOptions) {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Modal
      visible
      overlayAccessibilityLabel="Dismiss"
      onDismiss={() => resolveConfirmation(false)}
      theme={{ colors: { backdrop: colors.backdrop } }}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!message && <Text color="textSecondary">{message}</Text>}
        <View style={styles.actions}>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => resolveConfirmation(false)}
            style={styles.action}
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => resolveConfirmation(true)}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    marginHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '40%' },
}));
