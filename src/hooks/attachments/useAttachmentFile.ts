import { useQuery } from '@tanstack/react-query';

import type { ItemAttachment } from '../../offline/mutations/attachments';
import { useServices } from '../../services/ServicesContext';
import type { AttachmentVariant } from '../../services/storage';
import { useApi } from '../useApi';

/** Returns a function that resolves with a local URI, and downloads the file first if it must. */
export function useAttachmentFile({ id, localUri }: ItemAttachment, variant: AttachmentVariant) {
  const api = useApi();
  const { attachmentCache, fileStorage } = useServices();
  const source = api.getDownloadSource(`/attachments/{id}/${variant}`, { path: { id } });
  return () =>
    localUri ? fileStorage.resolveUri(localUri) : attachmentCache.getFile(id, variant, source);
}

/** Loads a photo's local URI for display. A failed download is repeated on reconnect. */
export function usePhotoUri(photo: ItemAttachment, variant: AttachmentVariant) {
  const query = useQuery({
    queryKey: ['photoUri', photo.localUri ?? photo.id, variant],
    queryFn: useAttachmentFile(photo, variant),
    gcTime: 0,
    meta: { persist: false },
  });
  return {
    uri: query.data,
    error: query.isLoadingError ? query.error : null,
    retry: () => query.refetch(),
  };
}
