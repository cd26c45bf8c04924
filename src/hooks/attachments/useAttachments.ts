import { useQuery } from '@tanstack/react-query';

import { getAttachmentsOptions } from '../../offline/itemDetailQueries';
import { attachmentMutations, type ItemAttachment } from '../../offline/mutations/attachments';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';

export function useAttachments(projectId: string, itemId: string) {
  const query = useQuery({
    ...getAttachmentsOptions(useAccount(), projectId, itemId),
    enabled: !useIsUnsynced(itemId),
  });

  return {
    isLoading: query.isLoading,
    hasFetchFailed: query.isError,
    cachedCount: query.data?.length ?? 0,
    attachments: usePendingRows<ItemAttachment>(attachmentMutations, query.data, { itemId }),
  };
}
