import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'success' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: isDark ? colors.chrome : colors.outline,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.round },
}));
