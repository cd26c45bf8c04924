import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayStore } from '../../stores/overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

export interface SheetProps extends Omit<SheetFrameProps, 'overlayId'> {
  /** May be omitted when the owner renders the sheet conditionally. */
  visible?: boolean;
}

/** A modal bottom sheet. Its content mounts on each opening, above the navigator. */
export function Sheet({ visible = true, ...props }: SheetProps) {
  const isScreenFocused = useIsFocused();

  return visible && isScreenFocused ? <SheetPortal {...props} /> : null;
}

let nextOverlayId = 0;

function SheetPortal(props: Omit<SheetProps, 'visible'>) {
  const { upsertOverlay, closeOverlay } = useOverlayStore();
  const [overlayId] = useState(() => `sheet-${nextOverlayId++}`);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // The keyboard belongs to the layer that is covered on opening, or removed on closing.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeOverlay(overlayId);
    };
  }, [closeOverlay, overlayId]);

  // A layout effect updates the host in the same frame, so controlled inputs keep their caret.
  useLayoutEffect(() => {
    upsertOverlay(
      overlayId,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetFrame {...props} overlayId={overlayId} />
        </NavigationRouteContext>
      </NavigationContext>,
    );
  });

  return null;
}
