import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text, type View } from 'react-native';

import { TRANSITION_DURATION_MS } from '../../theme';

/** Screen readers ignore a view that is not laid out yet, or that is still off screen. */
const FOCUS_DELAY_MS = 2 * TRANSITION_DURATION_MS;

interface PressedControl {
  /** Returns null after the control has unmounted, and while another screen covers it. */
  getView(): View | null;
}

/** The last pressed control of a layer. React Native cannot report which view has the focus. */
export const PressedControlContext = createContext<RefObject<PressedControl | null> | null>(null);

/**
 * Moves the screen reader's focus into a layer (the screens, a sheet, a dialog) when `isActive`
 * turns true: to its last pressed control, which opened the layer above it, or else to
 * `headingRef`. A layer records presses by providing `pressedControlRef` as `PressedControlContext`.
 */
export function useScreenReaderFocus(isActive = true) {
  const headingRef = useRef<Text>(null);
  const pressedControlRef = useRef<PressedControl>(null);

  useEffect(() => {
    if (!isActive) return;
    const pressedControl = pressedControlRef.current;
    const timer = setTimeout(() => {
      const view = pressedControl?.getView() ?? headingRef.current;
      if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return { headingRef, pressedControlRef };
}

/** `recordPress` makes the view of `controlRef` the last pressed control of its layer. */
export function usePressedControl() {
  const controlRef = useRef<View>(null);
  const pressedControlRef = useContext(PressedControlContext);
  // Absent outside the navigator, where `useNavigation` would throw.
  const navigation = useContext(NavigationContext);

  function recordPress() {
    if (!pressedControlRef) return;
    pressedControlRef.current = {
      getView: () => (navigation?.isFocused() ? controlRef.current : null),
    };
  }

  return { controlRef, recordPress };
}
