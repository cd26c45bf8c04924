import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';

import type { ChecklistEntry, ChecklistOperation } from '../../../api/schema.gen';
import { MAX_CHECKLIST_ENTRIES } from '../../../config/items';
import { useAccount } from '../../../hooks/useAccount';
import { createMoveOperation, findDropIndex } from '../../../utils/items/checklist';
import { ListRow, SectionHeader } from '../../ui';
import { ChecklistRow } from './ChecklistRow';
import { NewStepField } from './NewStepField';
import { StepSheet } from './StepSheet';

interface ChecklistProps {
  checklist: ChecklistEntry[];
  newStepText: string;
  onChangeNewStepText: (text: string) => void;
  /** Resolves with whether the operation was accepted. */
  onOperation: (operation: ChecklistOperation) => Promise<boolean>;
}

export function Checklist({
  checklist,
  newStepText,
  onChangeNewStepText,
  onOperation,
}: ChecklistProps) {
  const { createId } = useAccount();
  const [editedEntry, setEditedEntry] = useState<ChecklistEntry | null>(null);
  const rowHeights = useRef(new Map<string, number>());
  const checkedCount = checklist.filter((entry) => entry.done).length;

  function checkEntry(id: string, done: boolean) {
    void selectionAsync();
    void onOperation({ kind: 'update', id, done });
  }

  function dropEntry(id: string, index: number, distance: number) {
    const heights = checklist.map((entry) => rowHeights.current.get(entry.id) ?? 0);
    const dropIndex = findDropIndex(heights, index, distance);
    if (dropIndex !== index) void onOperation(createMoveOperation(checklist, id, dropIndex));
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
          text={newStepText}
          onChangeText={onChangeNewStepText}
          onAdd={(text) => onOperation({ kind: 'add', id: createId(), text })}
        />
      ) : (
        <ListRow subtitle={`A checklist holds up to ${MAX_CHECKLIST_ENTRIES} steps.`} />
      )}
      {editedEntry && (
        <StepSheet
          checklist={checklist}
          entry={editedEntry}
          onOperation={onOperation}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
