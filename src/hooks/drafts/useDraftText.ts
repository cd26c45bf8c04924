import { useEffect, useEffectEvent, useState } from 'react';

import type { DraftDescription } from '../../offline/DraftStore';
import { useDraft } from './useDraft';

export interface TextDraftOptions extends Omit<DraftDescription, 'typedText'> {
  /** Must not change while the field is mounted. */
  key: string;
  /** The text that the field starts with when it has no draft. */
  savedText?: string;
}

/** The state of one text field, which is kept as a draft while it differs from `savedText`. */
export function useDraftText({ key, savedText = '', ...description }: TextDraftOptions) {
  const draft = useDraft<string>(key);
  const [text, setText] = useState(draft.restoredValue ?? savedText);
  const isChanged = text.trim() !== savedText;

  const storeText = useEffectEvent((typedText: string) => {
    if (isChanged) draft.save(typedText, { ...description, typedText });
    else draft.remove();
  });
  useEffect(() => storeText(text), [text]);

  return { text, setText, isChanged, removeDraft: draft.remove };
}
