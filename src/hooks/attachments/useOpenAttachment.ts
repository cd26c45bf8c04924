import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { useAttachmentFile } from './useAttachmentFile';

/** Hands the file to the system, which offers to open, save or share it. */
export function useOpenAttachment(attachment: ItemAttachment) {
  const { attachmentOpener } = useServices();
  const getFileUri = useAttachmentFile(attachment, 'content');
  const [isOpening, setIsOpening] = useState(false);

  async function openAttachment() {
    if (isOpening) return;
    setIsOpening(true);
    try {
      const uri = await getFileUri();
      await attachmentOpener.openFile({ uri }, attachment.fileName, attachment.mimeType);
    } catch (error) {
      showSnackbar({
        message: `Couldn’t open “${attachment.fileName}”. ${getErrorMessage(error)}`,
      });
    }
    setIsOpening(false);
  }

  return { openAttachment, isOpening };
}
