import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '../../api/schema.gen';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import { useCommentMutations } from '../../hooks/comments/useCommentMutations';
import { getNewCommentDraftOptions } from '../../hooks/items/draftOptions';
import { useItemViewers } from '../../hooks/items/useItemViewers';
import { createThemedStyles } from '../../theme';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { CommentInput } from './CommentInput';

interface CommentComposerProps {
  projectId: string;
  itemId: string;
  /** Undefined once the item is gone; typed text then stays on screen to copy. */
  item: Item | undefined;
  onSend: () => void;
}

export function CommentComposer({ projectId, itemId, item, onSend }: CommentComposerProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { createComment } = useCommentMutations(projectId, itemId);
  const draft = useCommentDraft(
    getNewCommentDraftOptions(projectId, itemId),
    useItemViewers(projectId, item),
  );

  async function sendComment() {
    const content = draft.getContent();
    draft.setText('');
    onSend();
    const isSaved = await runReportingErrors(createComment(content));
    if (!isSaved) draft.restoreText(content.text);
  }

  if (!item && !draft.text) return null;

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.bar, { paddingBottom: bottom }]}>
        <CommentInput
          draft={draft}
          label="Write a comment"
          submitLabel="Send"
          submitDisabled={!item}
          onSubmit={sendComment}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  bar: {
    borderTopWidth: isDark ? 0 : 1,
    borderTopColor: colors.border,
    backgroundColor: colors.chrome,
  },
}));
