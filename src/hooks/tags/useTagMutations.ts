import { useMemo } from 'react';

import type { Tag, UpdateTagRequest } from '../../api/schema.gen';
import { tagMutations } from '../../offline/mutations/tags';
import { useAccount } from '../useAccount';

export function useTagMutations(projectId: string) {
  const { queue, createId } = useAccount();
  return useMemo(
    () => ({
      async createTag({ name, color }: Pick<Tag, 'name' | 'color'>): Promise<string> {
        const id = createId();
        await queue.enqueue(tagMutations.create, { id, projectId, name, color });
        return id;
      },
      updateTag: (id: string, patch: UpdateTagRequest) =>
        queue.enqueue(tagMutations.update, { id, projectId, patch }),
      deleteTag: (id: string) => queue.enqueue(tagMutations.remove, { id, projectId }),
    }),
    [queue, createId, projectId],
  );
}
