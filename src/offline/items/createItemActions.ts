import type { CreateItemRequest, Item, UpdateItemRequest } from '../../api/schema.gen';
import type { Account } from '../Account';
import { itemMutations } from '../mutations/items';
import type { Local } from '../types';

/** Returns the functions that queue item changes. Each resolves when its change is stored. */
export function createItemActions({ queue, createId }: Account) {
  return {
    async createItem(
      projectId: string,
      { id = createId(), ...body }: CreateItemRequest,
    ): Promise<string> {
      await queue.enqueue(itemMutations.create, { id, projectId, body });
      return id;
    },

    /** Sends the text that `item` had as the base, so that the server keeps anything overwritten. */
    updateItem({ id, projectId, title, body }: Item, patch: UpdateItemRequest) {
      return queue.enqueue(itemMutations.update, {
        id,
        projectId,
        title: patch.title ?? title,
        patch: {
          ...(patch.title !== undefined && { baseTitle: title }),
          ...(patch.body !== undefined && { baseBody: body }),
          ...patch,
        },
      });
    },

    deleteItem: ({ id, projectId, title }: Item) =>
      queue.enqueue(itemMutations.remove, { id, projectId, title }),

    restoreItem: ({ syncState: _syncState, ...item }: Local<Item>) =>
      queue.enqueue(itemMutations.restore, { id: item.id, projectId: item.projectId, item }),
  };
}
