import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title?: string;
  subtitle?: string;
  /** Secondary text beside `title`, or under it when both do not fit on one line. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  color?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass null for none. */
  trailing?: ReactNode;
  divider?: boolean;
  /** Content under, or instead of, `title`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color,
  iconColor = color,
  leading,
  trailing,
  divider = true,
  children,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, divider && styles.divider, style];
  const dimmedStyle = props.disabled && styles.dimmed;
  const hasChevron = trailing === undefined && !!props.onPress && !props.disabled;
  const content = (
    <>
      {icon ? (
        <Icon name={icon} color={iconColor} style={dimmedStyle} />
      ) : (
        !!leading && <View style={dimmedStyle}>{leading}</View>
      )}
      <View style={styles.body}>
        {!!title && (
          <View style={styles.titleLine}>
            <Text color={color} style={[styles.title, dimmedStyle]}>
              {title}
            </Text>
            {!!value && (
              <Text color="textSecondary" style={styles.value}>
                {value}
              </Text>
            )}
          </View>
        )}
        {!!subtitle && (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (!props.onPress && !props.disabled) return <View style={rowStyle}>{content}</View>;

  return (
    <Touchable feedback="highlight" style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    // A disabled row dims its parts one by one, so that the reason in `subtitle` stays readable.
    opacity: 1,
  },
  dimmed: { opacity: 0.5 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { flex: 1, gap: 2, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
}));
