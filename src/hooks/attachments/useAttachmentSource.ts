import { useMemo } from 'react';

import type { ItemAttachment } from '../../offline/mutations/attachments';
import type { FileSource } from '../../services/itemServices';
import { useApi } from '../useApi';

/** Returns the local copy of a pending upload, or else the authorized download. */
export function useAttachmentSource(
  { id, localUri }: ItemAttachment,
  variant: 'content' | 'thumbnail',
): FileSource {
  const api = useApi();
  return useMemo(
    () =>
      localUri
        ? { uri: localUri }
        : api.getDownloadSource(`/attachments/{id}/${variant}`, { path: { id } }),
    [api, id, localUri, variant],
  );
}
