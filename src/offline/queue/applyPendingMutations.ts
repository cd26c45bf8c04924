import type { Local } from '../types';
import type { MutationGroup, MutationTarget } from './defineMutation';
import type { QueueEntry } from './QueueEntry';

/** Returns the entries of `group` that still count, limited to the IDs given in `scope`. */
export function selectEntries<Entity>(
  entries: readonly QueueEntry[],
  group: MutationGroup<Entity>,
  scope: Partial<MutationTarget> = {},
): QueueEntry[] {
  const kinds = Object.values(group).map(({ kind }) => kind);
  return entries.filter(
    ({ kind, status, variables }) =>
      status !== 'refused' &&
      kinds.includes(kind) &&
      (scope.id === undefined || scope.id === variables.id) &&
      (scope.projectId === undefined || scope.projectId === variables.projectId) &&
      (scope.itemId === undefined || scope.itemId === variables.itemId),
  );
}

/**
 * Returns the server's `rows` as they will be once `entries` are sent. Created rows are appended,
 * and rows that no entry touches keep their identity.
 */
export function applyPendingMutations<Entity extends { id: string }>(
  rows: Iterable<Entity>,
  entries: readonly QueueEntry[],
  group: MutationGroup<Entity>,
  userId: string,
): Local<Entity>[] {
  const definitions = new Map(Object.values(group).map((member) => [member.kind, member]));
  const rowsById = new Map<string, Local<Entity>>();
  for (const row of rows) rowsById.set(row.id, row);

  for (const { kind, variables, status, queuedAt } of selectEntries(entries, group)) {
    const current = rowsById.get(variables.id);
    const next = definitions.get(kind)?.apply(current, variables, { userId, queuedAt });
    const syncState = status === 'pending' ? 'pending' : 'failed';
    if (next) rowsById.set(variables.id, { ...next, syncState });
    else rowsById.delete(variables.id);
  }
  return [...rowsById.values()];
}
