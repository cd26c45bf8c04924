import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** An icon-only chip omits `label` and sets `aria-label`. */
  label?: string;
  /** Set on chips that are chosen or toggled; omit on chips that only act. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  leading?: ReactNode;
}

/** A 32-point pill. With `onPress` it sits in a 44-point touch target. */
export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  dotColor,
  leading,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = selected ? 'chrome' : 'textSecondary';
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {leading}
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      {!!dotColor && <ColorDot color={selected ? colors.chrome : dotColor} />}
      {!!label && (
        <Text
          variant="secondary"
          weight="medium"
          color={selected ? 'chrome' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={iconColor} />}
    </View>
  );

  if (!props.onPress) return <View style={[styles.container, style]}>{pill}</View>;

  const isCheckable = props.role === 'radio' || props.role === 'checkbox';
  return (
    <Touchable
      aria-label={label}
      {...(isCheckable ? { 'aria-checked': selected } : { 'aria-selected': selected })}
      style={[styles.container, styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { maxWidth: '100%', justifyContent: 'center' },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
