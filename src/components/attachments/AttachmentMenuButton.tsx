import { useState } from 'react';

import type { Item } from '../../api/schema.gen';
import { useAttachmentMutations } from '../../hooks/attachments/useAttachmentMutations';
import { useCanDeleteItem } from '../../hooks/items/useCanDeleteItem';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { ActionMenu, confirmAction, IconButton } from '../ui';

interface AttachmentMenuButtonProps {
  item: Item;
  attachment: ItemAttachment;
  size?: number;
  onOpen: () => void;
}

export function AttachmentMenuButton({
  item,
  attachment,
  size,
  onOpen,
}: AttachmentMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { deleteAttachment } = useAttachmentMutations(item.projectId);
  const isUploader = useCurrentUser().id === attachment.uploadedBy;
  const canDelete = useCanDeleteItem(item) || isUploader;

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this file?',
      message: `“${attachment.fileName}” will be deleted for everyone. This can’t be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await runReportingErrors(deleteAttachment(attachment));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${attachment.fileName}`}
        size={size}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={attachment.fileName}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: 'Open or share', icon: 'share-outline', onPress: onOpen },
          {
            label: 'Delete file',
            icon: 'trash-outline',
            destructive: true,
            disabledReason: canDelete
              ? undefined
              : `Only whoever added it, the ${item.type}’s creator or the project owner can delete it.`,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}
