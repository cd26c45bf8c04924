import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { useScreenReaderFocus } from '../../hooks/ui/useScreenReaderFocus';
import { resolveConfirmation, type ConfirmationOptions } from '../../stores/confirmation';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { ButtonPair } from './ButtonPair';
import { Text } from './Text';

/** The share of the window's height beyond which the dialog scrolls. */
const MAX_HEIGHT_RATIO = 0.8;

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
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { headingRef } = useScreenReaderFocus();

  return (
    <Modal
      visible
      overlayAccessibilityLabel="Dismiss"
      onDismiss={() => resolveConfirmation(false)}
      theme={{ colors: { backdrop: colors.backdrop } }}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <Text ref={headingRef} role="heading" variant="title">
          {title}
        </Text>
        {!!message && <Text color="textSecondary">{message}</Text>}
        <View style={styles.actions}>
          <ButtonPair
            secondary={{ label: cancelLabel, onPress: () => resolveConfirmation(false) }}
            primary={{
              label: confirmLabel,
              variant: destructive ? 'danger' : 'primary',
              onPress: () => resolveConfirmation(true),
            }}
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
  actions: { marginTop: spacing.lg },
}));
