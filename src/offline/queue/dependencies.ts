import type { MutationDefinition } from './defineMutation';
import type { QueueEntry } from './QueueEntry';

export type GetDefinition = (entry: QueueEntry) => MutationDefinition;

function getParentIds({ variables: { projectId, itemId } }: QueueEntry): string[] {
  return [projectId, itemId].filter((id) => typeof id === 'string');
}

/**
 * Collects earlier entries, and answers whether a later one must wait for them: it changes the
 * same entity, shares their ordering key, deletes the item that they belong to, or refers to a
 * project, item or tag that they create.
 */
export class Prerequisites {
  private readonly changedIds = new Set<string>();
  private readonly createdIds = new Set<string>();
  private readonly orderingKeys = new Set<string>();
  private readonly parentItemIds = new Set<string>();

  constructor(private readonly getDefinition: GetDefinition) {}

  add(entry: QueueEntry): void {
    const definition = this.getDefinition(entry);
    const { id, itemId } = entry.variables;
    const orderingKey = definition.getOrderingKey?.(entry.variables);
    this.changedIds.add(id);
    if (definition.operation === 'create') this.createdIds.add(id);
    if (orderingKey) this.orderingKeys.add(orderingKey);
    if (itemId) this.parentItemIds.add(itemId);
  }

  areRequiredBy(entry: QueueEntry): boolean {
    const definition = this.getDefinition(entry);
    if (this.changedIds.has(entry.variables.id)) return true;
    const orderingKey = definition.getOrderingKey?.(entry.variables);
    if (orderingKey && this.orderingKeys.has(orderingKey)) return true;
    if (definition.operation === 'delete' && this.parentItemIds.has(entry.variables.id))
      return true;
    if (this.createdIds.size === 0) return false;
    const tagIds = definition.getTagIds?.(entry.variables) ?? [];
    return [...getParentIds(entry), ...tagIds].some((id) => this.createdIds.has(id));
  }
}

/** Sets `blocked` on exactly the entries that depend on a failed one. */
export function markBlockedEntries(entries: QueueEntry[], getDefinition: GetDefinition) {
  const stalled = new Prerequisites(getDefinition);
  return entries.map((entry): QueueEntry => {
    if (entry.status === 'refused') return entry;
    const waitingStatus = stalled.areRequiredBy(entry) ? 'blocked' : 'pending';
    const status = entry.status === 'failed' ? 'failed' : waitingStatus;
    if (status !== 'pending') stalled.add(entry);
    return status === entry.status ? entry : { ...entry, status };
  });
}

/**
 * Returns what dropping `dropped` does to the later entries. Only a dropped create affects them:
 * `orphans` change or belong to the entity that will never exist, and `amended` used it as a tag
 * and now name `replacementId`, if given, in its place.
 */
export function findDependents(
  dropped: QueueEntry,
  entries: readonly QueueEntry[],
  getDefinition: GetDefinition,
  replacementId?: string,
): { orphans: QueueEntry[]; amended: QueueEntry[] } {
  const orphans: QueueEntry[] = [];
  const amended: QueueEntry[] = [];
  if (getDefinition(dropped).operation !== 'create') return { orphans, amended };

  const droppedId = dropped.variables.id;
  for (const entry of entries) {
    if (entry.sequence <= dropped.sequence || entry.status === 'refused') continue;
    const definition = getDefinition(entry);
    if (entry.variables.id === droppedId || getParentIds(entry).includes(droppedId)) {
      orphans.push(entry);
    } else if (
      definition.replaceTag &&
      definition.getTagIds?.(entry.variables).includes(droppedId)
    ) {
      const variables = definition.replaceTag(entry.variables, droppedId, replacementId);
      amended.push({ ...entry, variables });
    }
  }
  return { orphans, amended };
}
