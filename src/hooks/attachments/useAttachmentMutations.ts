import type { Attachment } from '../../api/schema.gen';
import { attachmentMutations } from '../../offline/mutations/attachments';
import type { PickedFile } from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../useAccount';

export function useAttachmentMutations(projectId: string) {
  const { queue, userId, createId } = useAccount();
  const { fileStorage } = useServices();

  return {
    /** Copies each file first, since the system may purge a picker's cache before the upload. */
    async attachFiles(itemId: string, files: PickedFile[]) {
      for (const file of files) {
        const uri = await fileStorage.copyToDurableStorage(file.uri, userId, file.fileName);
        const target = { id: createId(), projectId, itemId };
        await queue.enqueue(attachmentMutations.upload, { ...file, ...target, uri });
      }
    },

    /** Cancels a waiting upload. The delete is still sent, in case that upload was committed. */
    async deleteAttachment({ id, itemId, fileName }: Attachment) {
      await queue.discardEntity(id);
      await queue.enqueue(attachmentMutations.remove, { id, projectId, itemId, fileName });
    },
  };
}
