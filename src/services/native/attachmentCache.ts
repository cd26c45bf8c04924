import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { MAX_ATTACHMENT_CACHE_BYTES } from '../../config/attachments';
import type { AttachmentCache } from '../storage';
import { downloadFile } from './downloadFile';

/** Each file's name is its attachment's ID, a dot and a suffix. */
const directory = new Directory(Paths.cache, 'attachments');

function listFiles(): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function deleteOldestFiles(): void {
  let excessBytes = (directory.size ?? 0) - MAX_ATTACHMENT_CACHE_BYTES;
  if (excessBytes <= 0) return;
  const files = listFiles().map((file) => ({ file, downloadedAtMs: file.lastModified ?? 0 }));
  for (const { file } of files.sort((a, b) => a.downloadedAtMs - b.downloadedAtMs)) {
    if (excessBytes <= 0) return;
    excessBytes -= file.size;
    file.delete();
  }
}

export const attachmentCache: AttachmentCache = {
  async getFile(attachmentId, variant, { uri, headers }) {
    const file = new File(directory, `${attachmentId}.${variant}`);
    if (file.exists) return file.uri;
    directory.create({ idempotent: true });
    // Android writes to the destination as it downloads, and a partial file must not be returned.
    const download = new File(directory, `${attachmentId}.${randomUUID()}`);
    await downloadFile(uri, download, headers);
    await download.move(file, { overwrite: true });
    deleteOldestFiles();
    return file.uri;
  },

  async retainFiles(attachmentIds) {
    for (const file of listFiles()) {
      if (!attachmentIds.has(file.name.replace(/\..*/, ''))) file.delete();
    }
  },
};
