import type { Comment, Mention } from '../../api/schema.gen';
import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';
import type { ItemChildTarget } from './ItemChildTarget';

export interface CommentContent {
  text: string;
  mentions: Mention[];
}

const EMPTY_THREAD = { pages: [{ data: [], nextCursor: null }], pageParams: [null] };

export function getCommentsKey(projectId: string, itemId: string) {
  return queryKeys.itemResource(projectId, itemId, 'comments');
}

function createRequestBody({ text, mentions }: CommentContent) {
  return { text, mentionIds: mentions.map(({ id }) => id) };
}

function commitComment(account: Account, comment: Comment, target: ItemChildTarget): void {
  upsertRow(
    account.queryClient,
    getCommentsKey(target.projectId, target.itemId),
    comment,
    EMPTY_THREAD,
  );
}

const create = defineMutation<ItemChildTarget & CommentContent & { authorName: string }, Comment>({
  kind: 'comment.create',
  operation: 'create',
  describe: ({ text }) => ({ summary: 'Add a comment', typedText: text }),
  apply: (current, { id, itemId, text, mentions, authorName }, { userId, queuedAt }) =>
    current ?? {
      id,
      itemId,
      kind: 'comment',
      authorId: userId,
      authorName,
      text,
      mentions,
      createdAt: queuedAt,
      editedAt: null,
    },
  send: (api, { id, itemId, ...content }) =>
    api.post('/items/{id}/comments', {
      path: { id: itemId },
      body: { id, ...createRequestBody(content) },
    }),
  commit: commitComment,
});

const update = defineMutation<ItemChildTarget & CommentContent, Comment>({
  kind: 'comment.update',
  operation: 'update',
  describe: ({ text }) => ({ summary: 'Edit a comment', typedText: text }),
  apply: (current, { text, mentions }, { queuedAt }) =>
    current && { ...current, text, mentions, editedAt: queuedAt },
  send: (api, { id, ...content }) =>
    api.patch('/comments/{id}', { path: { id }, body: createRequestBody(content) }),
  commit: commitComment,
});

const remove = defineMutation<ItemChildTarget, Comment, void>({
  kind: 'comment.delete',
  operation: 'delete',
  describe: () => ({ summary: 'Delete a comment' }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/comments/{id}', { path: { id } }),
  commit: ({ queryClient }, _, { id, projectId, itemId }) =>
    removeRow(queryClient, getCommentsKey(projectId, itemId), id),
});

export const commentMutations = { create, update, remove };
