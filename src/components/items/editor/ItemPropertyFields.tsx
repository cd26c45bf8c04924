import { useWatch, type Control } from 'react-hook-form';

import { useItemField } from '../../../hooks/items/useItemField';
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
  const schedule = useItemField(control, 'schedule');
  const recurrence = useItemField(control, 'recurrence');
  const assignees = useItemField(control, 'assigneeIds');
  const tags = useItemField(control, 'tagIds');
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
