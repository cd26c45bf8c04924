import { createThemedStyles, radii, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const labelColors = {
  primary: 'onButton',
  danger: 'chrome',
  secondary: 'text',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = labelColors[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {loading ? (
        <Spinner aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text weight="semiBold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.button },
  danger: { backgroundColor: colors.danger },
  secondary: { borderWidth: 1, borderColor: colors.outline },
}));
