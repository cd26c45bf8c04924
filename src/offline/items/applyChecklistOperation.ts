import type { ChecklistEntry, ChecklistOperation } from '../../api/schema.gen';

function insertBefore(entries: ChecklistEntry[], entry: ChecklistEntry, beforeId?: string) {
  const index = entries.findIndex(({ id }) => id === beforeId);
  return index < 0
    ? [...entries, entry]
    : [...entries.slice(0, index), entry, ...entries.slice(index)];
}

/** Mirrors the server: only an addition or a text edit creates a missing entry. */
export function applyChecklistOperation(
  checklist: ChecklistEntry[],
  { kind, id, text, done, beforeId }: ChecklistOperation,
): ChecklistEntry[] {
  const entry = checklist.find((other) => other.id === id);
  if (!entry) {
    return kind === 'add' || (kind === 'update' && text !== undefined)
      ? insertBefore(checklist, { id, text: text ?? '', done: done ?? false }, beforeId)
      : checklist;
  }

  const others = checklist.filter((other) => other !== entry);
  switch (kind) {
    case 'add':
      return checklist;
    case 'update':
      return checklist.map((other) =>
        other === entry ? { id, text: text ?? entry.text, done: done ?? entry.done } : other,
      );
    case 'move':
      return insertBefore(others, entry, beforeId);
    case 'remove':
      return others;
  }
}
