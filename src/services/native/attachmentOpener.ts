import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { AttachmentOpener } from '../itemServices';

/** Holds only the last opened file, since the receiving app may read it after the sheet closes. */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'opened-attachment');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/**
 * `fileName` comes from another user, so it must not be able to name another directory. Android
 * also rejects a file URI with brackets, `|` or `^`, which expo-file-system does not encode.
 */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\[\]|^]|^\.+$/g, '_');
}

export const attachmentOpener: AttachmentOpener = {
  async openFile({ uri, headers }, fileName, mimeType) {
    const file = new File(createEmptyDirectory(), sanitizeFileName(fileName));
    if (headers) await File.downloadFileAsync(uri, file, { headers });
    else await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
