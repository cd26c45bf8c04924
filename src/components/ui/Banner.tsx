import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './SectionHeader';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  message: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A status color that fills the banner. Omit for the quiet one. */
  color?: ColorName;
  action?: LabeledAction;
}

/** A slim, full-width notice under a header. */
export function Banner({ message, icon, iconColor = 'warning', color, action }: BannerProps) {
  const { colors, isDark } = useTheme();
  const backgroundColor = colors[color ?? (isDark ? 'surface' : 'sectionHeader')];

  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color={color ? 'chrome' : iconColor} />}
      <Text
        variant={color ? 'secondary' : 'metadata'}
        color={color ? 'chrome' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          {...action}
          color={color ? 'chrome' : 'accent'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  message: { flex: 1, paddingVertical: 10 },
});
