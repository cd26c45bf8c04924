import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

import { TRANSITION_DURATION_MS } from '../../theme';

/** Screen readers ignore a view that is not laid out yet, or that is still off screen. */
const FOCUS_DELAY_MS = 2 * TRANSITION_DURATION_MS;

/** Returns the ref of the heading that takes the screen reader's focus when `isActive` turns true. */
export function useScreenReaderFocus(isActive = true) {
  const ref = useRef<Text>(null);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => {
      if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return ref;
}
