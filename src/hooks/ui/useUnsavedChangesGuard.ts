import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from '../../stores/confirmation';

/**
 * Asks before the screen is left by Cancel, the back button or the back gesture. Returns
 * `allowLeaving`, which a successful save calls before it navigates.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
