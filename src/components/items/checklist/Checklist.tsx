import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';

import type { ChecklistEntry, ChecklistOperation, Item } from '../../../api/schema.gen';
import { MAX_CHECKLIST_ENTRIES } from '../../../config/items';
import { useItemMutations } from '../../../hooks/items/useItemMutations';
import { useAccount } from '../../../hooks/useAccount';
import { createMoveOperation, findDropIndex } from '../../../utils/items/checklist';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { ListRow, SectionHeader } from '../../ui';
import { ChecklistRow } from './ChecklistRow';
import { NewStepField } from './NewStepField';
import { StepSheet } from './StepSheet';

export function Checklist({ item }: { item: Item }) {
  const { checklist } = item;
  const { updateItem } = useItemMutations();
  const { createId } = useAccount();
  const [editedEntry, setEditedEntry] = useState<ChecklistEntry | null>(null);
  const rowHeights = useRef(new Map<string, number>());
  const checkedCount = checklist.filter((entry) => entry.done).length;

  function applyOperation(operation: ChecklistOperation) {
    return runReportingErrors(updateItem(item, { checklistOperations: [operation] }));
  }

  function checkEntry(id: string, done: boolean) {
    void selectionAsync();
    void applyOperation({ kind: 'update', id, done });
  }

  function dropEntry(id: string, index: number, distance: number) {
    const heights = checklist.map((entry) => rowHeights.current.get(entry.id) ?? 0);
    const dropIndex = findDropIndex(heights, index, distance);
    if (dropIndex !== index) void applyOperation(createMoveOperation(checklist, id, dropIndex));
  }

  return (
    <>
      {checklist.length > 0 && (
        <SectionHeader title="Checklist" detail={`${checkedCount} of ${checklist.length}`} />
      )}
      {checklist.map((entry, index) => (
        <ChecklistRow
          key={entry.id}
          entry={entry}
          onCheck={(done) => checkEntry(entry.id, done)}
          onEdit={() => setEditedEntry(entry)}
          onDrop={(distance) => dropEntry(entry.id, index, distance)}
          onHeightChange={(height) => rowHeights.current.set(entry.id, height)}
        />
      ))}
      {checklist.length < MAX_CHECKLIST_ENTRIES ? (
        <NewStepField
          isChecklistEmpty={checklist.length === 0}
          onAdd={(text) => applyOperation({ kind: 'add', id: createId(), text })}
        />
      ) : (
        <ListRow subtitle={`A checklist holds up to ${MAX_CHECKLIST_ENTRIES} steps.`} />
      )}
      {editedEntry && (
        <StepSheet
          checklist={checklist}
          entry={editedEntry}
          onOperation={applyOperation}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
