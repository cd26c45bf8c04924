import { useWatch, type Control } from 'react-hook-form';

import type { ChecklistOperation } from '../../../api/schema.gen';
import { useItemField } from '../../../hooks/items/useItemField';
import { getChecklist, type ItemFormValues } from '../../../utils/items/itemForm';
import { Checklist } from '../checklist/Checklist';

/** Collects operations rather than a new list, so that a save combines with others' ticks. */
export function ChecklistField({ control }: { control: Control<ItemFormValues> }) {
  const initialChecklist = useWatch({ control, name: 'initialChecklist' });
  const operations = useItemField(control, 'checklistOperations');
  const newStepText = useItemField(control, 'newStepText');

  function addOperation(operation: ChecklistOperation) {
    operations.onChange([...operations.value, operation]);
    return Promise.resolve(true);
  }

  return (
    <Checklist
      checklist={getChecklist({ initialChecklist, checklistOperations: operations.value })}
      newStepText={newStepText.value}
      onChangeNewStepText={newStepText.onChange}
      onOperation={addOperation}
    />
  );
}
