import { useController, useWatch, type Control } from 'react-hook-form';

import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { resolveReminders, type ItemFormValues } from '../../../utils/items/itemForm';
import { AttachmentsRow } from '../../attachments/AttachmentsRow';
import { FileCard } from '../../attachments/FileCard';
import { RemindersRow } from '../../reminders/RemindersRow';
import { IconButton } from '../../ui';

interface NewItemFieldsProps {
  control: Control<ItemFormValues>;
  projectId: string;
}

/** The reminders and files that are queued together with a new item. */
export function NewItemFields({ control, projectId }: NewItemFieldsProps) {
  const { timeZone } = useCurrentUser();
  const [type, schedule, assigneeIds] = useWatch({
    control,
    name: ['type', 'schedule', 'assigneeIds'],
  });
  const { field: reminders, fieldState } = useController({ control, name: 'reminders' });
  const { field: files } = useController({ control, name: 'files' });

  return (
    <>
      <RemindersRow
        item={{ type, ...schedule, assigneeIds, projectId }}
        reminders={resolveReminders({ type, schedule, reminders: reminders.value }, timeZone)}
        error={fieldState.error?.message}
        onAdd={(reminder) => reminders.onChange([...reminders.value, reminder])}
        onRemove={(id) => reminders.onChange(reminders.value.filter((other) => other.id !== id))}
      />
      <AttachmentsRow
        isEmpty={files.value.length === 0}
        onPick={(pickedFiles) => files.onChange([...files.value, ...pickedFiles])}
      >
        {files.value.map((file) => (
          <FileCard
            key={file.uri}
            file={file}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${file.fileName}`}
                color="textSecondary"
                size={18}
                onPress={() => files.onChange(files.value.filter((other) => other !== file))}
              />
            }
          />
        ))}
      </AttachmentsRow>
    </>
  );
}
