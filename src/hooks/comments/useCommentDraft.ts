import { useState } from 'react';

import type { Mention } from '../../api/schema.gen';
import { MAX_COMMENT_LENGTH } from '../../config/items';
import type { CommentContent } from '../../offline/mutations/comments';
import { findMentionQuery, findMentions, insertMention } from '../../utils/comments/mentions';
import { matchesName } from '../../utils/items/selection';
import { createTextSchema } from '../../utils/validation';
import { useDraftText, type TextDraftOptions } from '../drafts/useDraftText';

const MAX_SUGGESTIONS = 8;
const commentSchema = createTextSchema(MAX_COMMENT_LENGTH);

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** Holds the text of a comment, and suggests `candidates` after an "@". */
export function useCommentDraft(
  options: TextDraftOptions,
  candidates: Mention[],
  savedMentions: Mention[] = [],
) {
  const { text, setText, restoreText, isChanged, removeDraft } = useDraftText(options);
  const [caretIndex, setCaretIndex] = useState<number | null>(null);
  // Tells apart two people with the same name.
  const [pickedMentions, setPickedMentions] = useState(savedMentions);

  const query = findMentionQuery(text, Math.min(caretIndex ?? text.length, text.length));
  const trimmedText = text.trim();
  const error = commentSchema.safeParse(trimmedText).error?.issues[0]?.message;
  const suggestions = query
    ? candidates.filter(({ displayName }) => matchesName(displayName, query.text))
    : [];

  return {
    text,
    setText,
    restoreText,
    isChanged,
    removeDraft,
    setCaretIndex,
    error,
    isValid: trimmedText !== '' && !error,
    isMentioning: query !== null,
    suggestions: suggestions.slice(0, MAX_SUGGESTIONS),

    pickMention(mention: Mention) {
      if (!query) return;
      setText(insertMention(text, query, mention));
      setCaretIndex(null);
      setPickedMentions([mention, ...pickedMentions]);
    },

    getContent: (): CommentContent => ({
      text: trimmedText,
      mentions: findMentions(trimmedText, [...pickedMentions, ...candidates]),
    }),
  };
}
