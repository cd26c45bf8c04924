import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import {
  attachmentMutations,
  getAttachmentsKey,
  type ItemAttachment,
} from '../../offline/mutations/attachments';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';

export function useAttachments(projectId: string, itemId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: getAttachmentsKey(projectId, itemId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/items/{id}/attachments', { path: { id: itemId }, query: { cursor } }),
      ),
    enabled: !useIsUnsynced(itemId),
  });

  return {
    ...useQueryState(query),
    attachments: usePendingRows<ItemAttachment>(attachmentMutations, query.data, { itemId }),
  };
}
