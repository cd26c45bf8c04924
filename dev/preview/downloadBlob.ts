import { ApiError } from '../../src/api/ApiError';
import type { FileSource } from '../../src/services/storage';

/** Rejects with an ApiError, as the phone's downloadFile does. */
export async function downloadBlob({ uri, headers }: FileSource): Promise<Blob> {
  const response = await fetch(uri, { headers }).catch((error: unknown) => {
    throw new ApiError({ status: 0, code: 'network_error', detail: String(error) });
  });
  if (response.ok) return response.blob();
  throw new ApiError({ status: response.status, code: 'download_failed', detail: `GET ${uri}` });
}
