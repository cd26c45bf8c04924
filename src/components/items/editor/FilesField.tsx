import type { Control } from 'react-hook-form';

import { useItemField } from '../../../hooks/items/useItemField';
import type { CameraTarget } from '../../../offline/cameraTarget';
import type { ItemAttachment } from '../../../offline/mutations/attachments';
import type { ItemFormValues } from '../../../utils/items/itemForm';
import { AttachmentsRow } from '../../attachments/AttachmentsRow';
import { FileCard } from '../../attachments/FileCard';
import { IconButton } from '../../ui';

interface FilesFieldProps {
  control: Control<ItemFormValues>;
  /** Listed only; the item's detail screen opens and deletes them. */
  savedAttachments: ItemAttachment[];
  cameraTarget: CameraTarget;
}

export function FilesField({ control, savedAttachments, cameraTarget }: FilesFieldProps) {
  const files = useItemField(control, 'files');

  return (
    <AttachmentsRow
      isEmpty={savedAttachments.length === 0 && files.value.length === 0}
      cameraTarget={cameraTarget}
      onPick={(pickedFiles) => files.onChange([...files.value, ...pickedFiles])}
    >
      {savedAttachments.map((attachment) => (
        <FileCard key={attachment.id} file={attachment} />
      ))}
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
  );
}
