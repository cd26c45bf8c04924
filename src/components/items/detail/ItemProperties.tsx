import type { Item, UpdateItemRequest } from '../../../api/schema.gen';
import { useDateContext } from '../../../hooks/dates/useDateContext';
import { useItemActions } from '../../../hooks/items/useItemActions';
import { useItemMutations } from '../../../hooks/items/useItemMutations';
import { getDateTone } from '../../../utils/items/status';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { AssigneesRow } from '../fields/AssigneesRow';
import { RepeatRow } from '../fields/RepeatRow';
import { ScheduleRow } from '../fields/ScheduleRow';
import { TagsRow } from '../fields/TagsRow';

/** The rows that are edited in place; each choice is saved at once. */
export function ItemProperties({ item }: { item: Item }) {
  const { updateItem } = useItemMutations();
  const { rescheduleItem } = useItemActions();
  const dateTone = getDateTone(item, useDateContext());
  const applyPatch = (patch: UpdateItemRequest) => void runReportingErrors(updateItem(item, patch));

  return (
    <>
      <ScheduleRow
        item={item}
        color={dateTone === 'textSecondary' ? 'text' : dateTone}
        onChange={(schedule) => void rescheduleItem(item, schedule)}
      />
      {item.type === 'task' && item.dueAt && (
        <RepeatRow
          recurrence={item.recurrence}
          onChange={(recurrence) => applyPatch({ recurrence })}
        />
      )}
      <AssigneesRow
        projectId={item.projectId}
        selectedIds={item.assigneeIds}
        onChange={(_, { addedIds, removedIds }) =>
          applyPatch({ addAssigneeIds: addedIds, removeAssigneeIds: removedIds })
        }
      />
      <TagsRow
        projectId={item.projectId}
        selectedIds={item.tagIds}
        onChange={(_, { addedIds, removedIds }) =>
          applyPatch({ addTagIds: addedIds, removeTagIds: removedIds })
        }
      />
    </>
  );
}
