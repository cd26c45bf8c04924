import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { AttachmentOpener } from '../itemServices';
import { StorageWriteError } from '../storage';
import { downloadFile } from './downloadFile';
import { fileStorage, openedFileDirectory } from './fileStorage';

/** The limit of Android's file systems, in UTF-8. */
const MAX_FILE_NAME_BYTES = 255;

/**
 * `fileName` comes from another user, so it must not be able to name another directory. Android
 * also rejects a file URI with brackets, `|` or `^`, which expo-file-system does not encode.
 */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\[\]|^]|^\.+$/g, '_');
}

function shortenFileName(fileName: string): string {
  const extension = /\.\w{1,16}$/.exec(fileName)?.[0] ?? '';
  const characters = Array.from(fileName.slice(0, fileName.length - extension.length));
  const joinName = () => characters.join('') + extension;
  while (new TextEncoder().encode(joinName()).length > MAX_FILE_NAME_BYTES) characters.pop();
  return joinName();
}

async function copyFile(source: File, destination: File): Promise<void> {
  try {
    await source.copy(destination);
  } catch (error) {
    throw source.exists ? new StorageWriteError(error) : error;
  }
}

export const attachmentOpener: AttachmentOpener = {
  async openFile({ uri, headers }, fileName, mimeType) {
    await fileStorage.deleteOpenedFile();
    openedFileDirectory.create();
    const file = new File(openedFileDirectory, shortenFileName(sanitizeFileName(fileName)));
    if (headers) await downloadFile(uri, file, headers);
    else await copyFile(new File(uri), file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
