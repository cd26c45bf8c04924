import { useState } from 'react';

import type { ChecklistOperation, Item } from '../../../api/schema.gen';
import { useItemMutations } from '../../../hooks/items/useItemMutations';
import { useUnsavedChangesGuard } from '../../../hooks/ui/useUnsavedChangesGuard';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { Checklist } from '../checklist/Checklist';

/** The item's checklist; each change is saved at once. */
export function ItemChecklist({ item }: { item: Item }) {
  const { updateItem } = useItemMutations();
  const [newStepText, setNewStepText] = useState('');
  useUnsavedChangesGuard(newStepText.trim() !== '');

  async function saveOperation(operation: ChecklistOperation) {
    const patch = { checklistOperations: [operation] };
    const isSaved = await runReportingErrors(updateItem(item, patch));
    // A step that could not be queued returns to the field.
    if (!isSaved && operation.kind === 'add') {
      setNewStepText((typedSince) => `${operation.text}${typedSince}`);
    }
    return isSaved;
  }

  return (
    <Checklist
      checklist={item.checklist}
      newStepText={newStepText}
      onChangeNewStepText={setNewStepText}
      onOperation={saveOperation}
    />
  );
}
