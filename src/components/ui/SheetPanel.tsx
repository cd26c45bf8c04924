import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing, TRANSITION_DURATION_MS } from '../../theme';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

/** The themed, sliding surface of a sheet. Its content must end with the bottom inset. */
export function SheetPanel(props: BottomSheetProps & { ref: Ref<BottomSheet> }) {
  const { top, bottom } = useSafeAreaInsets();
  const topInset = top + spacing.lg;
  const panelTop = useSharedValue(Infinity);
  const { progress } = useReanimatedKeyboardAnimation();

  // Slides the bottom inset behind the keyboard, unless the panel is at its full height and scrolls.
  // Removing the inset instead would resize the panel while it opens, and the library would then
  // position it without regard to the keyboard.
  const keyboardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(progress.get() * bottom, panelTop.get() - topInset) }],
  }));

  return (
    <Animated.View
      testID="sheet-panel"
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, keyboardStyle]}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        animatedPosition={panelTop}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        {...props}
      />
    </Animated.View>
  );
}

// Screen readers stop on the library's own background and handle, and offer to adjust them.
function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background, borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
}));
