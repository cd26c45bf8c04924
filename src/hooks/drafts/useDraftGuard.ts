import { useStore } from 'zustand';

import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard';
import { useAccount } from '../useAccount';

/**
 * Asks before the screen is left while one of `keys` has a draft, and removes them on Discard.
 * Returns `allowLeaving`, as `useUnsavedChangesGuard` does.
 */
export function useDraftGuard(keys: string[]): () => void {
  const { drafts } = useAccount();
  const hasDraft = useStore(drafts.state, (state) =>
    state.drafts.some(({ key }) => keys.includes(key)),
  );

  return useUnsavedChangesGuard(hasDraft, () => keys.forEach((key) => drafts.remove(key)));
}
