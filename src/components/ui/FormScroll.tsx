import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** The distance kept between the caret and the keyboard: an error line and one button. */
const KEYBOARD_CLEARANCE = 112;

interface FormScrollProps extends KeyboardAwareScrollViewProps {
  /** Adds the gutter and the gap between fields. Turn it off for full-width rows. */
  padded?: boolean;
}

/** Scrolls the focused field clear of the keyboard, and its end clear of the home indicator. */
export function FormScroll({ padded = true, contentContainerStyle, ...props }: FormScrollProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        padded && styles.padded,
        { paddingBottom: bottom + spacing.xl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, gap: spacing.lg },
});
