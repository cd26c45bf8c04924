import { useLayoutEffect, useMemo } from 'react';

import type { DraftDescription } from '../../offline/DraftStore';
import { useAccount } from '../useAccount';

/**
 * Keeps a form's unsaved input on the device under `key`. If the form unmounts without calling
 * `remove`, Pending changes offers the draft, and the next form with that key gets `restoredValue`.
 */
export function useDraft<Value>(key: string) {
  const { drafts } = useAccount();

  useLayoutEffect(() => drafts.markOpen(key), [drafts, key]);

  return useMemo(
    () => ({
      restoredValue: drafts.find(key)?.value as Value | undefined,
      save: (value: Value, description: DraftDescription) => drafts.save(key, value, description),
      remove: () => drafts.remove(key),
    }),
    [drafts, key],
  );
}
