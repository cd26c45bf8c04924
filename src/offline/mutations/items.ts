import type { CreateItemRequest, Item, Project, UpdateItemRequest } from '../../api/schema.gen';
import type { Account } from '../Account';
import { applyItemPatch, createLocalItem } from '../items/applyItemPatch';
import { adjustProjectCounts } from '../items/projectCounts';
import { queryKeys } from '../queryKeys';
import { defineMutation } from '../queue/defineMutation';
import { joinTypedText } from './joinTypedText';
import { updateUpcomingReminders } from './reminders';
import { replaceId } from './replaceId';

interface ItemTarget {
  id: string;
  projectId: string;
}

const STATUS_VERBS = {
  open: 'Reopen',
  completed: 'Complete',
  read: 'Mark as read',
  unread: 'Mark as unread',
};

function reportSkippedIds({ status }: Account, { title, skippedAssigneeIds, skippedTagIds }: Item) {
  const omissions = [
    skippedAssigneeIds?.length && 'someone who has left the project',
    skippedTagIds?.length && 'a tag that was deleted',
  ].filter(Boolean);
  if (omissions.length === 0) return;
  status.setState({ notice: { message: `Saved “${title}” without ${omissions.join(' or ')}.` } });
}

/** Moves the cached counts with the item, so that they do not jump back until they are refetched. */
function commitItem(account: Account, item: Item): void {
  const before = account.items.getItem(item.id);
  // An uncached item that the feed has passed was removed or hidden after this write. Without a
  // cursor, the feed would miss such a removal.
  if (before || account.feed.isBehind(item.projectId, item.version)) {
    account.items.upsertItems([item]);
  }
  const after = account.items.getItem(item.id);
  account.queryClient.setQueryData<Project[]>(queryKeys.projects, (projects) =>
    projects?.map((project) => adjustProjectCounts(project, before, after, account.getViewer())),
  );
  updateUpcomingReminders(account, item.id, { before, after: after ?? item });
  account.feed.handleOwnChange(item);
  reportSkippedIds(account, item);
}

const create = defineMutation<ItemTarget & { body: CreateItemRequest }, Item>({
  kind: 'item.create',
  operation: 'create',
  describe: ({ body: { type, title, body, checklist = [] } }) => ({
    summary: `Add ${type} “${title}”`,
    typedText: joinTypedText([title, body, ...checklist.map(({ text }) => text)]),
  }),
  apply: (current, { id, projectId, body }, context) =>
    current ?? createLocalItem(id, projectId, body, context),
  send: (api, { id, projectId, body }) =>
    api.post('/projects/{id}/items', { path: { id: projectId }, body: { ...body, id } }),
  commit: commitItem,
  getTagIds: ({ body }) => body.tagIds ?? [],
  replaceTag: ({ body, ...target }, tagId, replacementId) => ({
    ...target,
    body: { ...body, tagIds: replaceId(body.tagIds ?? [], tagId, replacementId) },
  }),
});

const update = defineMutation<ItemTarget & { title: string; patch: UpdateItemRequest }, Item>({
  kind: 'item.update',
  operation: 'update',
  describe: ({ title, patch }) => ({
    summary: `${patch.status ? STATUS_VERBS[patch.status] : 'Edit'} “${title}”`,
    typedText: joinTypedText([
      patch.title,
      patch.body,
      ...(patch.checklistOperations ?? []).map(({ text }) => text),
    ]),
  }),
  apply: (current, { patch }, context) => current && applyItemPatch(current, patch, context),
  send: (api, { id, patch }) => api.patch('/items/{id}', { path: { id }, body: patch }),
  commit: commitItem,
  getTagIds: ({ patch }) => [...(patch.addTagIds ?? []), ...(patch.removeTagIds ?? [])],
  replaceTag: ({ patch, ...target }, tagId, replacementId) => ({
    ...target,
    patch: {
      ...patch,
      addTagIds: replaceId(patch.addTagIds ?? [], tagId, replacementId),
      removeTagIds: replaceId(patch.removeTagIds ?? [], tagId, replacementId),
    },
  }),
});

const remove = defineMutation<ItemTarget & { title: string }, Item, void>({
  kind: 'item.delete',
  operation: 'delete',
  describe: ({ title }) => ({ summary: `Delete “${title}”` }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/items/{id}', { path: { id } }),
  commit: (account, _, { id, projectId }) => {
    updateUpcomingReminders(account, id, { after: undefined });
    // The response has no version, and someone may have restored the item before a replay.
    return account.syncProject(projectId);
  },
});

/**
 * Carries the item, which has left the cache, so that an undo shows at once. It is a create, since
 * the server answers 404 to the item's comments and uploads until it has arrived.
 */
const restore = defineMutation<ItemTarget & { item: Item }, Item>({
  kind: 'item.restore',
  operation: 'create',
  describe: ({ item }) => ({ summary: `Restore “${item.title}”` }),
  apply: (current, { item }) => current ?? { ...item, deletedAt: null },
  send: (api, { id }) => api.post('/items/{id}/restore', { path: { id } }),
  commit: commitItem,
});

export const itemMutations = { create, update, remove, restore };
