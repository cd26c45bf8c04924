import type { Attachment } from '../../api/schema.gen';
import { attachmentMutations } from '../../offline/mutations/attachments';
import { queueUploads } from '../../offline/queueUploads';
import type { PickedFile } from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../useAccount';

export function useAttachmentMutations(projectId: string) {
  const account = useAccount();
  const { queue } = account;
  const { fileStorage } = useServices();

  return {
    attachFiles: (itemId: string, files: PickedFile[]) =>
      queueUploads(account, fileStorage, { projectId, itemId }, files),

    /** Cancels a waiting upload. The delete is still sent, in case that upload was committed. */
    async deleteAttachment({ id, itemId, fileName }: Attachment) {
      await queue.discardEntity(id);
      await queue.enqueue(attachmentMutations.remove, { id, projectId, itemId, fileName });
    },
  };
}
