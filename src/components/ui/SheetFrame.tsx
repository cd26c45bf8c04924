import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PressedControlContext, useScreenReaderFocus } from '../../hooks/ui/useScreenReaderFocus';
import { confirmDiscard, useConfirmationStore } from '../../stores/confirmation';
import { getTopOverlay, useOverlayStore } from '../../stores/overlays';
import { createThemedStyles, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { IsInSheetContext } from './TextInput';

export interface SheetFrameProps extends PropsWithChildren {
  overlayId: string;
  /** Called on a swipe down, a tap outside and Android's back button. It must hide the sheet. */
  onClose: () => void;
  title?: string;
  /** The accessible name of a sheet without `title`. */
  label?: string;
  headerAction?: ReactNode;
  /** Adds the gutter and a gap between children. Leave it off for full-width rows. */
  padded?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

export function SheetFrame({
  overlayId,
  onClose,
  title,
  label = title,
  headerAction,
  padded = false,
  hasUnsavedChanges = false,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const { state, removeOverlay } = useOverlayStore();
  const isClosing = useStore(state, (overlays) =>
    overlays.some((overlay) => overlay.id === overlayId && overlay.isClosing),
  );
  const isTopSheet = useStore(state, (overlays) => getTopOverlay(overlays)?.id === overlayId);
  const isDialogOpen = useConfirmationStore(({ confirmation }) => !!confirmation);
  const { headingRef, pressedControlRef } = useScreenReaderFocus(isTopSheet && !isDialogOpen);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    if (!isClosing) void requestClose();
    return !isClosing;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // A sheet that closes before its first layout never reports the end of an animation.
    const timer = setTimeout(() => removeOverlay(overlayId), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, overlayId, removeOverlay]);

  return (
    <PressedControlContext value={pressedControlRef}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={requestClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <SheetPanel
        ref={sheetRef}
        enablePanDownToClose={!hasUnsavedChanges}
        animatedIndex={animatedIndex}
        onClose={isClosing ? () => removeOverlay(overlayId) : onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={label}
            onAccessibilityEscape={requestClose}
            style={{ paddingBottom: bottom + spacing.md }}
          >
            {title ? (
              <View style={styles.header}>
                <Text
                  ref={headingRef}
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </Text>
                {headerAction}
              </View>
            ) : (
              <Text ref={headingRef} role="heading" style={styles.invisibleHeading}>
                {label}
              </Text>
            )}
            <IsInSheetContext value>
              <View style={padded && styles.padded}>{children}</View>
            </IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </SheetPanel>
    </PressedControlContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  // Screen readers skip a view that has no area.
  invisibleHeading: { height: 1, overflow: 'hidden', color: 'transparent' },
  padded: { paddingHorizontal: spacing.gutter, gap: spacing.md },
}));
