import { useController, useWatch, type Control } from 'react-hook-form';

import type { ItemFormValues } from '../../../utils/items/itemForm';
import { AssigneesRow } from '../fields/AssigneesRow';
import { RepeatRow } from '../fields/RepeatRow';
import { ScheduleRow } from '../fields/ScheduleRow';
import { TagsRow } from '../fields/TagsRow';
import { ScheduleFields } from '../pickers/ScheduleFields';

interface ItemPropertyFieldsProps {
  control: Control<ItemFormValues>;
  projectId: string;
}

export function ItemPropertyFields({ control, projectId }: ItemPropertyFieldsProps) {
  const type = useWatch({ control, name: 'type' });
  const { field: schedule } = useController({ control, name: 'schedule' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const { field: assignees } = useController({ control, name: 'assigneeIds' });
  const { field: tags } = useController({ control, name: 'tagIds' });
  const item = { type, ...schedule.value };

  return (
    <>
      {type === 'event' ? (
        <ScheduleFields item={item} onChange={schedule.onChange} />
      ) : (
        <ScheduleRow item={item} onChange={schedule.onChange} />
      )}
      {type === 'task' && item.dueAt && (
        <RepeatRow recurrence={recurrence.value} onChange={recurrence.onChange} />
      )}
      <AssigneesRow
        projectId={projectId}
        selectedIds={assignees.value}
        onChange={(ids) => assignees.onChange(ids)}
      />
      <TagsRow
        projectId={projectId}
        selectedIds={tags.value}
        onChange={(ids) => tags.onChange(ids)}
      />
    </>
  );
}
