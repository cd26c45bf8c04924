import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  size?: 'secondary' | 'body';
  icon?: IconName;
  loading?: boolean;
  maxFontSizeMultiplier?: number;
}

/** An action without a fill. It has no horizontal padding, so it aligns with the text near it. */
export function TextButton({
  label,
  color = 'accent',
  size = 'secondary',
  icon,
  loading = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, style]}
      {...props}
    >
      {loading ? (
        <Spinner aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={size}
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
