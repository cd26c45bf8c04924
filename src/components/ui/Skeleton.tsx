import { useEffect, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;

/** Pulses its blocks as one "Loading" element. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.badge,
}: SkeletonBlockProps) {
  const { colors } = useTheme();

  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** The placeholder for a list of icon-led, two-line rows. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={22} height={22} radius={radii.round} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '75%' : '55%'} />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.gutter },
  lines: { flex: 1, gap: spacing.sm },
});
