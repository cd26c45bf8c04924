import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
          props.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textSecondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="metadata" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: isDark ? colors.chrome : colors.outline,
    backgroundColor: colors.chrome,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  readOnly: { opacity: 0.5 },
  icon: { marginLeft: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: sizes.control, padding: spacing.md },
  multiline: { minHeight: 96, maxHeight: 200 },
}));
