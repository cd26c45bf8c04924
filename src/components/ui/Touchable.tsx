import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePressedControl } from '../../hooks/ui/useScreenReaderFocus';
import { createThemedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints a row without a fill of its own; `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({
  feedback = 'fade',
  disabled,
  style,
  onPress,
  onAccessibilityAction,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const { controlRef, recordPress } = usePressedControl();

  return (
    <Pressable
      ref={controlRef}
      role="button"
      disabled={disabled}
      onPress={(event) => {
        recordPress();
        onPress?.(event);
      }}
      onAccessibilityAction={(event) => {
        recordPress();
        onAccessibilityAction?.(event);
      }}
      {...props}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
}));
