import { useState } from 'react';
import { useStore } from 'zustand';

import type { DraftDescription } from '../../offline/DraftStore';
import { useAccount } from '../useAccount';
import { useDraft } from './useDraft';

export interface TextDraftOptions extends Omit<DraftDescription, 'typedText'> {
  key: string;
  /** The text that the field starts with when it has no draft. */
  savedText?: string;
}

interface TextDraft {
  text: string;
  /** The `savedText` of the first change, which someone may have replaced since. */
  baseText: string;
}

/**
 * The state of one text field, which is a draft while it differs from `savedText`. Fields with the
 * same `key` show the same draft, so text that one has submitted cannot be submitted by another.
 */
export function useDraftText({ key, savedText = '', ...description }: TextDraftOptions) {
  const { drafts } = useAccount();
  const { save, remove } = useDraft<TextDraft>(key);
  const findDraft = () => drafts.find(key)?.value as TextDraft | undefined;
  const draft = useStore(drafts.state, findDraft);
  // Differs from `savedText` by surrounding whitespace at most, which is not worth a draft.
  const [unchangedText, setUnchangedText] = useState(savedText);
  const baseText = draft?.baseText ?? savedText;

  function setText(text: string): void {
    const isChanged = text.trim() !== savedText;
    setUnchangedText(isChanged ? savedText : text);
    if (isChanged) save({ text, baseText }, { ...description, typedText: text });
    else remove();
  }

  return {
    text: draft?.text ?? unchangedText,
    baseText,
    isChanged: draft !== undefined,
    setText,
    /** Puts text whose save failed back, before whatever was typed since. */
    restoreText: (text: string) => setText(`${text} ${findDraft()?.text ?? ''}`.trim()),
    removeDraft: remove,
  };
}
