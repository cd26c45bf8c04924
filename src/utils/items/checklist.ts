import type { ChecklistEntry, ChecklistOperation } from '../../api/schema.gen';
import { MAX_CHECKLIST_ENTRY_LENGTH } from '../../config/items';
import { createTextSchema } from '../validation';

export const entryTextSchema = createTextSchema(MAX_CHECKLIST_ENTRY_LENGTH);

export function getEntryTextError(text: string): string | undefined {
  return entryTextSchema.safeParse(text.trim()).error?.issues[0]?.message;
}

/** Returns the operation that leaves entry `id` at `targetIndex`. */
export function createMoveOperation(
  checklist: readonly ChecklistEntry[],
  id: string,
  targetIndex: number,
): ChecklistOperation {
  const otherEntries = checklist.filter((entry) => entry.id !== id);
  return { kind: 'move', id, beforeId: otherEntries[targetIndex]?.id };
}

/** Returns the index where the row at `index` lands after a drag of `distance` points. */
export function findDropIndex(rowHeights: readonly number[], index: number, distance: number) {
  const step = Math.sign(distance);
  let remainingDistance = Math.abs(distance);
  let dropIndex = index;
  // A row is passed once the drag covers half of it.
  while (remainingDistance > (rowHeights[dropIndex + step] ?? Infinity) / 2) {
    dropIndex += step;
    remainingDistance -= rowHeights[dropIndex] ?? 0;
  }
  return dropIndex;
}
