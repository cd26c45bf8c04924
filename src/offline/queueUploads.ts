import type { PickedFile } from '../services/itemServices';
import type { FileStorage } from '../services/storage';
import type { Account } from './Account';
import { attachmentMutations } from './mutations/attachments';

interface UploadTarget {
  projectId: string;
  itemId: string;
}

export async function deleteCopies(fileStorage: FileStorage, copies: PickedFile[]): Promise<void> {
  await Promise.allSettled(copies.map(({ uri }) => fileStorage.deleteFile(uri)));
}

/** Copies all of `files` or none, since the system may purge a picker's cache before the upload. */
export async function copyFiles(
  fileStorage: FileStorage,
  userId: string,
  files: PickedFile[],
): Promise<PickedFile[]> {
  const copies: PickedFile[] = [];
  try {
    for (const file of files) {
      const uri = await fileStorage.copyToDurableStorage(file.uri, userId, file.fileName);
      copies.push({ ...file, uri });
    }
  } catch (error) {
    await deleteCopies(fileStorage, copies);
    throw error;
  }
  return copies;
}

/** Hands the result of `copyFiles` to the queue, and deletes the copies that it does not take. */
export async function queueCopies(
  { queue, createId }: Account,
  fileStorage: FileStorage,
  target: UploadTarget,
  copies: PickedFile[],
): Promise<void> {
  for (const [index, copy] of copies.entries()) {
    try {
      await queue.enqueue(attachmentMutations.upload, { ...copy, ...target, id: createId() });
    } catch (error) {
      await deleteCopies(fileStorage, copies.slice(index));
      throw error;
    }
  }
}

export async function queueUploads(
  account: Account,
  fileStorage: FileStorage,
  target: UploadTarget,
  files: PickedFile[],
): Promise<void> {
  const copies = await copyFiles(fileStorage, account.userId, files);
  await queueCopies(account, fileStorage, target, copies);
}
