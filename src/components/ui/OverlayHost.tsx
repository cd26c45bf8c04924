import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PressedControlContext, useScreenReaderFocus } from '../../hooks/ui/useScreenReaderFocus';
import { resolveConfirmation, useConfirmationStore } from '../../stores/confirmation';
import { createOverlayStore, getTopOverlay, OverlayStoreContext } from '../../stores/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { Snackbar } from './Snackbar';

/**
 * Draws sheets, the snackbar and the confirmation dialog above `children`, and hides from screen
 * readers whatever the top layer covers. Their focus returns when the last layer closes.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [store] = useState(createOverlayStore);
  const overlays = useStore(store.state);
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const topOverlay = getTopOverlay(overlays);
  const isCovered = !!topOverlay || !!confirmation;
  const { pressedControlRef } = useScreenReaderFocus(!isCovered);

  // The host unmounts when the session ends, which cancels an unanswered dialog.
  useEffect(() => () => resolveConfirmation(false), []);

  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <PressedControlContext value={pressedControlRef}>{children}</PressedControlContext>
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay || !!confirmation}
          collapsable={false}
          pointerEvents={overlay.isClosing ? 'none' : 'auto'}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </View>
      ))}
      <Snackbar position={topOverlay ? 'top' : 'bottom'} />
      {confirmation && <ConfirmDialog key={confirmation.title} {...confirmation} />}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
