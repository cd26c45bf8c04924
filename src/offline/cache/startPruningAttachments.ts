import type { QueryClient } from '@tanstack/react-query';

import type { Attachment } from '../../api/schema.gen';
import type { AttachmentCache } from '../../services/storage';
import { isAttachmentsKey } from '../mutations/attachments';

function listAttachmentIds(queryClient: QueryClient): Set<string> {
  const lists = queryClient.getQueriesData<Attachment[]>({
    predicate: ({ queryKey }) => isAttachmentsKey(queryKey),
  });
  return new Set(lists.flatMap(([, attachments = []]) => attachments.map(({ id }) => id)));
}

/**
 * Deletes a downloaded file once no cached list names its attachment: it was deleted, or the user
 * lost its item or project. Returns the function that stops it.
 */
export function startPruningAttachments(
  queryClient: QueryClient,
  attachmentCache: AttachmentCache,
): () => void {
  let listedIds = listAttachmentIds(queryClient);
  // A file that cannot be deleted now is deleted by a later call.
  const deleteUnlistedFiles = () => attachmentCache.retainFiles(listedIds).catch(() => undefined);

  let isCheckQueued = false;

  function checkLists(): void {
    isCheckQueued = false;
    const previousIds = [...listedIds];
    listedIds = listAttachmentIds(queryClient);
    if (previousIds.some((id) => !listedIds.has(id))) void deleteUnlistedFiles();
  }

  void deleteUnlistedFiles();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const mayHaveChanged = type === 'updated' || type === 'removed';
    if (isCheckQueued || !mayHaveChanged || !isAttachmentsKey(query.queryKey)) return;
    // A lost project's lists are removed one by one, and each deletion scans the whole directory.
    isCheckQueued = true;
    void Promise.resolve().then(checkLists);
  });
}
