import { useQueueState } from './useQueueState';

/** Returns the fraction sent, from 0 to 1, while the attachment's upload runs. */
export function useUploadProgress(attachmentId: string): number | undefined {
  return useQueueState(({ uploadProgress }) => uploadProgress[attachmentId]);
}
