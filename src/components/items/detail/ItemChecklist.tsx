import type { ChecklistOperation, Item } from '../../../api/schema.gen';
import { useDraftText } from '../../../hooks/drafts/useDraftText';
import { getNewStepDraftOptions } from '../../../hooks/items/draftOptions';
import { useItemMutations } from '../../../hooks/items/useItemMutations';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { Checklist } from '../checklist/Checklist';

/** The item's checklist; each change is saved at once. */
export function ItemChecklist({ item }: { item: Item }) {
  const { updateItem } = useItemMutations();
  const newStep = useDraftText(getNewStepDraftOptions(item.projectId, item.id));

  async function saveOperation(operation: ChecklistOperation) {
    const patch = { checklistOperations: [operation] };
    const isSaved = await runReportingErrors(updateItem(item, patch));
    // A step that could not be queued returns to the field.
    if (!isSaved && operation.kind === 'add') newStep.restoreText(operation.text ?? '');
    return isSaved;
  }

  return (
    <Checklist
      checklist={item.checklist}
      newStepText={newStep.text}
      onChangeNewStepText={newStep.setText}
      onOperation={saveOperation}
    />
  );
}
