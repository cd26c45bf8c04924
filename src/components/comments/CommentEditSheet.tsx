import type { Comment, Item } from '../../api/schema.gen';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import { useCommentMutations } from '../../hooks/comments/useCommentMutations';
import { useItemViewers } from '../../hooks/items/useItemViewers';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { Sheet } from '../ui';
import { CommentInput } from './CommentInput';

interface CommentEditSheetProps {
  item: Item;
  comment: Comment;
  onClose: () => void;
}

export function CommentEditSheet({ item, comment, onClose }: CommentEditSheetProps) {
  const { projectId } = item;
  const { updateComment } = useCommentMutations(projectId, item.id);
  const draft = useCommentDraft(
    { key: `comment/${comment.id}`, savedText: comment.text, summary: 'Edit a comment', projectId },
    useItemViewers(projectId, item),
    comment.mentions,
  );

  function closeSheet() {
    draft.removeDraft();
    onClose();
  }

  async function saveComment() {
    const isSaved =
      !draft.isChanged || (await runReportingErrors(updateComment(comment.id, draft.getContent())));
    if (isSaved) closeSheet();
  }

  return (
    <Sheet title="Edit comment" hasUnsavedChanges={draft.isChanged} onClose={closeSheet}>
      <CommentInput
        isInSheet
        draft={draft}
        label="Comment"
        submitLabel="Save"
        onSubmit={saveComment}
      />
    </Sheet>
  );
}
