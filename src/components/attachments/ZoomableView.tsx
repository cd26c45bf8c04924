import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 64;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface ZoomableViewProps extends PropsWithChildren {
  /** Called for a horizontal swipe while not zoomed: 1 for the next page, -1 for the previous. */
  onSwipe: (step: number) => void;
}

/** Zooms by pinch or double tap, and pans within its edges. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveTo(offsetX.get() * scaleChange, offsetY.get() * scaleChange);
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, TIMING));
      offsetX.set(withTiming(0, TIMING));
      offsetY.set(withTiming(0, TIMING));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
