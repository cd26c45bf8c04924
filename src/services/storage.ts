/** A key with its new value; null removes the key. */
export type StorageChange = [key: string, value: string | null];

export interface StringStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Storage whose operations take effect in the order of their calls. */
export interface KeyValueStorage extends StringStorage {
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  removeEntries(keyPrefix: string): Promise<void>;
  /** Applies all of `changes` or none. */
  writeBatch(changes: StorageChange[]): Promise<void>;
}

export interface UploadFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Holds the files that wait for upload, where the system does not purge them. */
export interface FileStorage {
  /** Returns the URI of the copy. */
  copyToDurableStorage(sourceUri: string, userId: string, fileName: string): Promise<string>;
  /** Returns where the copy is now, since its stored URI can be outdated. */
  resolveUri(durableUri: string): Promise<string>;
  createFormData(fieldName: string, file: UploadFile): Promise<FormData>;
  deleteFile(durableUri: string): Promise<void>;
  /** Deletes the copy that `AttachmentOpener` last handed to another app. */
  deleteOpenedFile(): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

/** A local file, or a URL with the headers that authorize its download. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export type AttachmentVariant = 'content' | 'thumbnail';

/** Holds downloaded attachments, up to a total size. The system may purge them. */
export interface AttachmentCache {
  /** Returns the URI of the local copy, after downloading it from `source` if there is none. */
  getFile(attachmentId: string, variant: AttachmentVariant, source: FileSource): Promise<string>;
  /** Deletes the files of every attachment that is not in `attachmentIds`. */
  retainFiles(attachmentIds: ReadonlySet<string>): Promise<void>;
}

export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';

  constructor(readonly fileName: string) {
    super(`picked file ${fileName} does not exist`);
  }
}

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
  readonly code = 'storage_write_failed';

  constructor(cause: unknown) {
    super('write to device storage failed', { cause });
  }
}
