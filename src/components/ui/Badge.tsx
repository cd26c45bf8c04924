import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '../../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** A status color. Omit for the neutral badge. */
  color?: ColorName;
  outlined?: boolean;
}

export function Badge({ label, color, outlined = false }: BadgeProps) {
  const { colors, isDark } = useTheme();
  const fill = colors[color ?? (isDark ? 'chrome' : 'background')];
  const textColor = color && !outlined ? 'chrome' : (color ?? 'text');

  return (
    <View style={[styles.badge, { borderColor: fill }, !outlined && { backgroundColor: fill }]}>
      <Text variant="badge" color={textColor} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
