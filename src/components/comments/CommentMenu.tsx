import type { Comment, Item } from '../../api/schema.gen';
import { useCommentMutations } from '../../hooks/comments/useCommentMutations';
import { useProject } from '../../hooks/projects/useProject';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { copyText } from '../../utils/copyText';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { ActionMenu, confirmAction, type MenuAction } from '../ui';

interface CommentMenuProps {
  item: Item;
  comment: Comment;
  onEdit: () => void;
  onClose: () => void;
}

export function CommentMenu({ item, comment, onEdit, onClose }: CommentMenuProps) {
  const { deleteComment } = useCommentMutations(item.projectId, item.id);
  const isAuthor = useCurrentUser().id === comment.authorId;
  const isOwner = useProject(item.projectId).project?.role === 'owner';

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: 'It will be deleted for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await runReportingErrors(deleteComment(comment.id));
  }

  const editAction: MenuAction = {
    label: 'Edit comment',
    icon: 'create-outline',
    disabledReason: isAuthor ? undefined : 'Only its author can edit it.',
    onPress: onEdit,
  };

  return (
    <ActionMenu
      onClose={onClose}
      actions={[
        { label: 'Copy text', icon: 'copy-outline', onPress: () => copyText(comment.text) },
        ...(comment.kind === 'comment' ? [editAction] : []),
        {
          label: 'Delete comment',
          icon: 'trash-outline',
          destructive: true,
          disabledReason:
            isAuthor || isOwner ? undefined : 'Only its author or the project owner can delete it.',
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
