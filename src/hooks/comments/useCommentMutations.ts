import { commentMutations, type CommentContent } from '../../offline/mutations/comments';
import { useCurrentUser } from '../session/useCurrentUser';
import { useAccount } from '../useAccount';

export function useCommentMutations(projectId: string, itemId: string) {
  const { queue, createId } = useAccount();
  const { displayName } = useCurrentUser();

  return {
    createComment: (content: CommentContent) =>
      queue.enqueue(commentMutations.create, {
        ...content,
        id: createId(),
        projectId,
        itemId,
        authorName: displayName,
      }),

    updateComment: (id: string, content: CommentContent) =>
      queue.enqueue(commentMutations.update, { ...content, id, projectId, itemId }),

    deleteComment: (id: string) =>
      queue.enqueue(commentMutations.remove, { id, projectId, itemId }),
  };
}
