import { ApiError } from '../../api/ApiError';
import type { Tag, UpdateTagRequest } from '../../api/schema.gen';
import { normalizeTagName } from '../../utils/tags/normalizeTagName';
import type { Account } from '../Account';
import { fetchTags, getTagsOptions } from '../projectQueries';
import { removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';

interface TagTarget {
  id: string;
  projectId: string;
}

function commitTag(account: Account, tag: Tag): void {
  upsertRow(account.queryClient, getTagsOptions(account, tag.projectId).queryKey, tag, []);
}

function isDuplicateError(error: unknown): boolean {
  return error instanceof ApiError && error.fieldErrors.some(({ code }) => code === 'duplicate');
}

/** If someone else has added the name in the meantime, their tag is used. */
const create = defineMutation<Tag, Tag>({
  kind: 'tag.create',
  operation: 'create',
  describe: ({ name }) => ({ summary: `Add tag “${name}”`, typedText: name }),
  apply: (current, tag) => current ?? tag,
  async send(api, { projectId, ...body }) {
    try {
      return await api.post('/projects/{id}/tags', { path: { id: projectId }, body });
    } catch (error) {
      if (!isDuplicateError(error)) throw error;
      const tags = await fetchTags(api, projectId);
      const normalizedName = normalizeTagName(body.name);
      const existingTag = tags.find(({ name }) => normalizeTagName(name) === normalizedName);
      if (!existingTag) throw error;
      return existingTag;
    }
  },
  getSavedId: (tag) => tag.id,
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
