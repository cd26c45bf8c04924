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
  const { updateComment } = useCommentMutations(item.projectId, item.id);
  const draft = useCommentDraft(useItemViewers(item.projectId, item), comment);
  const isChanged = draft.text.trim() !== comment.text;

  async function saveComment() {
    const isSaved =
      !isChanged || (await runReportingErrors(updateComment(comment.id, draft.getContent())));
    if (isSaved) onClose();
  }

  return (
    <Sheet title="Edit comment" hasUnsavedChanges={isChanged} onClose={onClose}>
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
