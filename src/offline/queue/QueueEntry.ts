import type { MutationTarget } from './defineMutation';

/**
 * - pending: will be sent.
 * - failed: the server kept erring; waits for Retry or Discard.
 * - blocked: depends on a failed entry.
 * - refused: dropped; kept only to tell the user and to offer the typed text.
 */
export type EntryStatus = 'pending' | 'failed' | 'blocked' | 'refused';

export interface QueueEntry {
  /** Ascends in the order of queuing, and identifies the entry. */
  sequence: number;
  kind: string;
  variables: MutationTarget;
  idempotencyKey: string;
  queuedAt: string;
  status: EntryStatus;
  /** Why the entry failed or was refused, in the user's words. */
  reason?: string;
}
