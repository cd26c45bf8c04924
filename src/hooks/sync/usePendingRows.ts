import { useMemo } from 'react';

import { applyPendingMutations, selectEntries } from '../../offline/queue/applyPendingMutations';
import type { MutationGroup, MutationTarget } from '../../offline/queue/defineMutation';
import type { Local } from '../../offline/types';
import { useAccount } from '../useAccount';
import { useQueueState } from './useQueueState';

/** Returns the server's `rows` with the queued mutations of `group` within `scope` applied. */
export function usePendingRows<Entity extends { id: string }>(
  group: MutationGroup<NoInfer<Entity>>,
  rows: readonly Entity[] | undefined,
  scope?: Partial<MutationTarget>,
): Local<Entity>[] {
  const { userId } = useAccount();
  const entries = useQueueState((state) => selectEntries(state.entries, group, scope));
  return useMemo(
    () => applyPendingMutations(rows ?? [], entries, group, userId),
    [rows, entries, group, userId],
  );
}
