import type { Filter } from '../../api/schema.gen';
import type { Account } from '../Account';
import { getFiltersOptions } from '../filterQueries';
import { FOCUS_QUERY_KEY } from '../focusQueries';
import { removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';
import { replaceId } from './replaceId';

/** `tagNames` is never sent; it lets a queued filter match across projects. */
export type FilterFields = Omit<Filter, 'id' | 'projectId' | 'ownerId' | 'canEdit' | 'createdAt'>;

interface FilterTarget {
  id: string;
  projectId: string | null;
}

/** The default is one setting across all projects, so the last choice must arrive last. */
const DEFAULT_FILTER_ORDERING_KEY = 'defaultFilter';

/** The server applies the default filter to Focus, and has only now received the change. */
function refetchFocus({ queryClient }: Account): void {
  void queryClient.invalidateQueries({ queryKey: FOCUS_QUERY_KEY });
}

function commitFilter(account: Account, filter: Filter): void {
  upsertRow(account.queryClient, getFiltersOptions(account).queryKey, filter, []);
  refetchFocus(account);
}

/** A tag without a replacement stays, since removing it could widen the filter. */
function replaceFilterTag(tagIds: string[], tagId: string, replacementId?: string): string[] {
  return replacementId ? replaceId(tagIds, tagId, replacementId) : tagIds;
}

const create = defineMutation<FilterTarget & FilterFields, Filter>({
  kind: 'filter.create',
  operation: 'create',
  describe: ({ name }) => ({ summary: `Add filter “${name}”`, typedText: name }),
  apply: (current, variables, { userId, queuedAt }) =>
    current ?? { ...variables, ownerId: userId, canEdit: true, createdAt: queuedAt },
  send: (api, { tagNames: _, ...body }) => api.post('/filters', { body }),
  commit: commitFilter,
  getOrderingKey: ({ isDefault }) => (isDefault ? DEFAULT_FILTER_ORDERING_KEY : undefined),
  getTagIds: ({ tagIds }) => tagIds,
  replaceTag: (variables, tagId, replacementId) => ({
    ...variables,
    tagIds: replaceFilterTag(variables.tagIds, tagId, replacementId),
  }),
});

const update = defineMutation<
  FilterTarget & { name: string; patch: Partial<FilterFields> },
  Filter
>({
  kind: 'filter.update',
  operation: 'update',
  describe: ({ name, patch }) => ({ summary: `Edit filter “${name}”`, typedText: patch.name }),
  apply: (current, { patch }) => current && { ...current, ...patch },
  send: (api, { id, patch: { tagNames: _, ...body } }) =>
    api.patch('/filters/{id}', { path: { id }, body }),
  commit: commitFilter,
  getOrderingKey: ({ patch }) => ('isDefault' in patch ? DEFAULT_FILTER_ORDERING_KEY : undefined),
  getTagIds: ({ patch }) => patch.tagIds ?? [],
  replaceTag: ({ patch, ...target }, tagId, replacementId) => ({
    ...target,
    patch: { ...patch, tagIds: replaceFilterTag(patch.tagIds ?? [], tagId, replacementId) },
  }),
});

const remove = defineMutation<FilterTarget & { name: string }, Filter, void>({
  kind: 'filter.delete',
  operation: 'delete',
  describe: ({ name }) => ({ summary: `Delete filter “${name}”` }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/filters/{id}', { path: { id } }),
  commit: (account, _, { id }) => {
    removeRow(account.queryClient, getFiltersOptions(account).queryKey, id);
    refetchFocus(account);
  },
});

export const filterMutations = { create, update, remove };
