import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { confirmDiscard } from '../../stores/confirmation';
import { useOverlayStore } from '../../stores/overlays';
import { createThemedStyles, radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme';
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
  /** A fixed height, such as "85%", for children that bring their own sheet-aware list. */
  height?: `${number}%`;
}

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

export function SheetFrame({
  overlayId,
  onClose,
  title,
  label = title,
  headerAction,
  padded = false,
  hasUnsavedChanges = false,
  height,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const { state, removeOverlay } = useOverlayStore();
  const isClosing = useStore(state, (overlays) =>
    overlays.some((overlay) => overlay.id === overlayId && overlay.isClosing),
  );

  useAnnouncement(label);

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

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={requestClose}
        style={height ? styles.fill : { paddingBottom: insets.bottom + spacing.md }}
      >
        {!!title && (
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={3} style={styles.fill}>
              {title}
            </Text>
            {headerAction}
          </View>
        )}
        <View style={[padded && styles.padded, !!height && styles.fill]}>{children}</View>
      </View>
    </IsInSheetContext>
  );

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={requestClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!height}
        snapPoints={height && [height]}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.lg}
        animatedIndex={animatedIndex}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={isClosing ? () => removeOverlay(overlayId) : onClose}
      >
        {height ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: { backgroundColor: colors.background, borderRadius: radii.sheet },
  handle: { width: 36, backgroundColor: colors.border },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
  },
  padded: { paddingHorizontal: spacing.gutter, gap: spacing.md },
}));
