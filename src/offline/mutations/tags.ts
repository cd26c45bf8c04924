import type { Tag, UpdateTagRequest } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getTagsOptions } from '../projectQueries';
import { removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';

interface TagTarget {
  id: string;
  projectId: string;
}

function commitTag(account: Account, tag: Tag): void {
  upsertRow(account.queryClient, getTagsOptions(account, tag.projectId).queryKey, tag, []);
}

const create = defineMutation<Tag, Tag>({
  kind: 'tag.create',
  operation: 'create',
  describe: ({ name }) => ({ summary: `Add tag “${name}”`, typedText: name }),
  apply: (current, tag) => current ?? tag,
  send: (api, { projectId, ...body }) =>
    api.post('/projects/{id}/tags', { path: { id: projectId }, body }),
  commit: commitTag,
});

const update = defineMutation<TagTarget & { patch: UpdateTagRequest }, Tag>({
  kind: 'tag.update',
  operation: 'update',
  describe: ({ patch: { name } }) => ({
    summary: name ? `Edit tag “${name}”` : 'Change a tag’s color',
    typedText: name,
  }),
  apply: (current, { patch: { name, color } }) =>
    current && { ...current, name: name ?? current.name, color: color ?? current.color },
  send: (api, { id, patch }) => api.patch('/tags/{id}', { path: { id }, body: patch }),
  commit: commitTag,
});

const remove = defineMutation<TagTarget, Tag, void>({
  kind: 'tag.delete',
  operation: 'delete',
  describe: () => ({ summary: 'Delete a tag' }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/tags/{id}', { path: { id } }),
  commit: (account, _, { id, projectId }) =>
    removeRow(account.queryClient, getTagsOptions(account, projectId).queryKey, id),
});

export const tagMutations = { create, update, remove };
