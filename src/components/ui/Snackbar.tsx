import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenReaderEnabled } from '../../hooks/ui/useIsScreenReaderEnabled';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbar';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** `top` keeps the snackbar off the controls of an open sheet. */
export function Snackbar({ position }: { position: 'top' | 'bottom' }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);
  // Reaching the action with a screen reader takes longer than any fixed timeout allows.
  const isPersistent = useIsScreenReaderEnabled() && !!snackbar?.action;

  useEffect(() => {
    if (!snackbar) return;
    const { message, action } = snackbar;
    const announcement = action ? `${message}. ${action.label} button available.` : message;
    // The priority keeps VoiceOver from cutting the message off when a closing sheet moves the focus.
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { priority: 'high' });
  }, [snackbar]);

  useEffect(() => {
    if (!snackbar || isPersistent) return;
    const defaultDurationMs = snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(hideSnackbar, snackbar.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timer);
  }, [snackbar, isPersistent]);

  if (!snackbar) return null;
  const { message, action } = snackbar;

  return (
    <KeyboardStickyView
      enabled={position === 'bottom'}
      offset={{ opened: bottom }}
      pointerEvents="box-none"
      style={[
        styles.container,
        position === 'top' ? { top: top + spacing.sm } : { bottom: bottom + sizes.tabBar },
      ]}
      onLayout={(event) => useSnackbarStore.setState({ height: event.nativeEvent.layout.height })}
    >
      <View role="status" style={styles.snackbar}>
        <Text variant="secondary" color="onButton" numberOfLines={8} style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="onButton"
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
        {isPersistent && (
          <IconButton
            icon="close"
            label="Dismiss message"
            color="onButton"
            onPress={hideSnackbar}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingBottom: spacing.md,
  },
  snackbar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.button,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, marginVertical: spacing.md },
}));
