import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmationStore } from '../../stores/confirmation';
import { useOverlayStore } from '../../stores/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { Snackbar } from './Snackbar';

/**
 * Draws sheets, the snackbar and the confirmation dialog above `children`, and hides from screen
 * readers whatever the top layer covers.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = useOverlayStore((state) => state.overlays);
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const topOverlay = overlays.filter((overlay) => !overlay.isClosing).at(-1);

  return (
    <View style={styles.fill}>
      <View aria-hidden={!!topOverlay || !!confirmation} collapsable={false} style={styles.fill}>
        {children}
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
      <Snackbar />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
