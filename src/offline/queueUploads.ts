import type { PickedFile } from '../services/itemServices';
import type { FileStorage } from '../services/storage';
import type { Account } from './Account';
import { attachmentMutations } from './mutations/attachments';

/** Copies each file first, since the system may purge a picker's cache before the upload. */
export async function queueUploads(
  { queue, userId, createId }: Account,
  fileStorage: FileStorage,
  target: { projectId: string; itemId: string },
  files: PickedFile[],
): Promise<void> {
  for (const file of files) {
    const uri = await fileStorage.copyToDurableStorage(file.uri, userId, file.fileName);
    try {
      await queue.enqueue(attachmentMutations.upload, { ...file, ...target, id: createId(), uri });
    } catch (error) {
      await fileStorage.deleteFile(uri);
      throw error;
    }
  }
}
