import type { Item } from '../../api/schema.gen';
import { useOpenAttachment } from '../../hooks/attachments/useOpenAttachment';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import type { Local } from '../../offline/types';
import { isPhoto } from '../../utils/attachments/files';
import { AttachmentMenuButton } from './AttachmentMenuButton';
import { FileCard } from './FileCard';
import { UploadStatus } from './UploadStatus';

interface AttachmentCardProps {
  item: Item;
  attachment: Local<ItemAttachment>;
  onViewPhoto: () => void;
}

/** Any file that is not shown as a thumbnail, HEIC photos included. */
export function AttachmentCard({ item, attachment, onViewPhoto }: AttachmentCardProps) {
  const { openAttachment, isOpening } = useOpenAttachment(attachment);

  return (
    <FileCard
      file={attachment}
      isBusy={isOpening}
      onPress={isPhoto(attachment) ? onViewPhoto : openAttachment}
      trailing={
        <AttachmentMenuButton
          item={item}
          attachment={attachment}
          size={18}
          onOpen={openAttachment}
        />
      }
    >
      <UploadStatus attachment={attachment} />
    </FileCard>
  );
}
