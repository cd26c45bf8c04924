import type { QuickNote, QuickNoteViewScope } from '../../api/schema.gen';
import {
  applyEdits,
  applySharing,
  createBlankNote,
  type CachedQuickNote,
  type SharingPatch,
} from '../../utils/quickNotes/localNote';
import { appendEdit, mergeNoteEdits, type NoteEdit } from '../../utils/quickNotes/mergeNoteEdit';
import { extractPlainText } from '../../utils/quickNotes/noteHtml';
import { getNoteTitle } from '../../utils/quickNotes/noteLabels';
import { removeRow } from '../queryRows';
import type { MutationDefinition } from '../queue/defineMutation';
import {
  getQuickNoteListOptions,
  getQuickNoteOptions,
  type QuickNoteTarget,
} from '../quickNoteQueries';
import { storeQuickNote } from '../storeQuickNote';
import { joinTypedText } from './joinTypedText';
import { replaceId } from './replaceId';

type NoteMutation<Variables, Response = QuickNote> = MutationDefinition<
  QuickNoteTarget & Variables,
  CachedQuickNote,
  Response
>;

const create: NoteMutation<{ viewScope: QuickNoteViewScope }> = {
  kind: 'quickNote.create',
  operation: 'create',
  describe: () => ({ summary: 'Start a quick note' }),
  apply: (current, variables, { userId, queuedAt }) =>
    current ?? createBlankNote(variables, userId, queuedAt),
  send: (api, { projectId, ...body }) =>
    api.post('/projects/{id}/quick-notes', { path: { id: projectId }, body }),
  commit: storeQuickNote,
};

/** Each edit is kept with its base, and is merged into the latest known version when it is sent. */
const save: NoteMutation<{ edits: NoteEdit[] }> = {
  kind: 'quickNote.save',
  operation: 'update',
  describe({ edits }) {
    const { title = '', contentHtml = '' } = edits.at(-1)?.content ?? {};
    return {
      summary: `Edit “${getNoteTitle({ title })}”`,
      typedText: joinTypedText([title, extractPlainText(contentHtml)]),
    };
  },
  apply: (current, { edits }, { userId, queuedAt }) =>
    current && applyEdits(current, edits, userId, queuedAt),
  coalesce: (previous, next) => ({ ...next, edits: next.edits.reduce(appendEdit, previous.edits) }),
  async send(api, { id, projectId, edits }, { account }) {
    const { queryKey } = getQuickNoteOptions(account, { id, projectId });
    const stored =
      account.queryClient.getQueryData(queryKey) ??
      (await api.get('/quick-notes/{id}', { path: { id } }));
    const { title, contentHtml } = mergeNoteEdits(edits, stored);
    const body = { version: stored.version, title, contentHtml };
    return api.patch('/quick-notes/{id}', { path: { id }, body });
  },
  async resolveConflict(api, variables, _error, account) {
    storeQuickNote(account, await api.get('/quick-notes/{id}', { path: { id: variables.id } }));
    return variables;
  },
  commit: storeQuickNote,
};

const updateSharing: NoteMutation<{ patch: SharingPatch }> = {
  kind: 'quickNote.updateSharing',
  operation: 'update',
  describe: () => ({ summary: 'Change a quick note’s sharing' }),
  apply: (current, { patch }) => current && applySharing(current, patch),
  send: (api, { id, patch }) => api.patch('/quick-notes/{id}', { path: { id }, body: patch }),
  commit: storeQuickNote,
};

const updateTags: NoteMutation<{ addTagIds: string[]; removeTagIds: string[] }> = {
  kind: 'quickNote.updateTags',
  operation: 'update',
  describe: () => ({ summary: 'Change a quick note’s tags' }),
  apply: (current, { addTagIds, removeTagIds }) =>
    current && {
      ...current,
      tagIds: [...new Set([...current.tagIds, ...addTagIds])].filter(
        (tagId) => !removeTagIds.includes(tagId),
      ),
    },
  send: (api, { id, addTagIds, removeTagIds }) =>
    api.patch('/quick-notes/{id}', { path: { id }, body: { addTagIds, removeTagIds } }),
  commit: storeQuickNote,
  getTagIds: ({ addTagIds, removeTagIds }) => [...addTagIds, ...removeTagIds],
  replaceTag: (variables, tagId, replacementId) => ({
    ...variables,
    addTagIds: replaceId(variables.addTagIds, tagId, replacementId),
    removeTagIds: replaceId(variables.removeTagIds, tagId, replacementId),
  }),
};

const remove: NoteMutation<object, void> = {
  kind: 'quickNote.delete',
  operation: 'delete',
  describe: () => ({ summary: 'Delete a quick note' }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/quick-notes/{id}', { path: { id } }),
  commit(account, _, target) {
    const { queryClient } = account;
    queryClient.setQueryData(getQuickNoteOptions(account, target).queryKey, null);
    removeRow(queryClient, getQuickNoteListOptions(account, target.projectId).queryKey, target.id);
  },
};

export const quickNoteMutations = { create, save, updateSharing, updateTags, remove };
