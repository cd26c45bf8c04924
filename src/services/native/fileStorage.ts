import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { MissingFileError, StorageWriteError, type FileStorage } from '../storage';

const UPLOAD_DIRECTORY = 'uploads';
/** Where Expo's pickers leave copies of the user's files. */
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Holds only the last opened file, since the receiving app may read it after the sheet closes. */
export const openedFileDirectory = new Directory(Paths.cache, 'opened-attachment');

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, UPLOAD_DIRECTORY, userId);
}

/** iOS moves the app's container on an update, so a stored URI is resolved against today's. */
function resolveFile(uri: string): File {
  const relativePath = uri.match(new RegExp(`/(${UPLOAD_DIRECTORY}/[^/]+/[^/]+)$`))?.[1];
  return relativePath ? new File(Paths.document, relativePath) : new File(uri);
}

export const fileStorage: FileStorage = {
  async copyToDurableStorage(sourceUri, userId, fileName) {
    const source = new File(sourceUri);
    const directory = getUserDirectory(userId);
    const extension = fileName.match(/\.\w{1,10}$/)?.[0] ?? '';
    const copy = new File(directory, randomUUID() + extension);
    try {
      directory.create({ intermediates: true, idempotent: true });
      await source.copy(copy);
    } catch (error) {
      if (copy.exists) copy.delete();
      throw source.exists ? new StorageWriteError(error) : new MissingFileError(fileName);
    }
    return copy.uri;
  },

  resolveUri: async (durableUri) => resolveFile(durableUri).uri,

  async createFormData(fieldName, { uri, name, mimeType }) {
    const file = resolveFile(uri);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!file.exists) throw new Error(`upload file ${file.uri} does not exist`);
    const formData = new FormData();
    // React Native streams a part from its `uri`; the DOM typings only know Blob.
    formData.append(fieldName, { uri: file.uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },

  async deleteFile(durableUri) {
    const file = resolveFile(durableUri);
    if (file.exists) file.delete();
  },

  async deleteOpenedFile() {
    if (openedFileDirectory.exists) openedFileDirectory.delete();
  },

  async deleteUserFiles(userId) {
    const pickerDirectories = PICKER_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
    for (const directory of [getUserDirectory(userId), ...pickerDirectories]) {
      if (directory.exists) directory.delete();
    }
  },
};
