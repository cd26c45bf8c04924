import { File } from 'expo-file-system';

import { ApiError } from '../../api/ApiError';
import { StorageWriteError } from '../storage';

/** expo-file-system gives the HTTP status and the system's error only in the message. */
function classifyDownloadError(error: unknown): ApiError | StorageWriteError {
  const detail = String(error);
  if (/ENOSPC|No space left on device/.test(detail)) return new StorageWriteError(error);
  const status = Number(/\bstatus:? (\d{3})\b/.exec(detail)?.[1] ?? 0);
  return new ApiError({ status, code: status ? 'download_failed' : 'network_error', detail });
}

/** Rejects with a StorageWriteError for a full disk, and otherwise with an ApiError. */
export async function downloadFile(
  uri: string,
  destination: File,
  headers: Record<string, string> | undefined,
): Promise<void> {
  try {
    await File.downloadFileAsync(uri, destination, { headers });
  } catch (error) {
    // Android leaves a partial file, which can occupy the rest of the disk.
    if (destination.exists) destination.delete();
    throw classifyDownloadError(error);
  }
}
