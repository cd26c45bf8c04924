import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { ItemType } from '../../api/schema.gen';
import type { DayKey } from '../../utils/dates';
import { itemTitleSchema } from '../../utils/items/itemForm';
import { parseQuickAdd } from '../../utils/quickAdd/parseQuickAdd';
import { resolveSchedule } from '../../utils/quickAdd/resolveSchedule';
import { useDateContext } from '../dates/useDateContext';
import { useNow } from '../dates/useNow';
import { useDraftText } from '../drafts/useDraftText';
import { useItemMutations } from '../items/useItemMutations';
import { useMembers } from '../members/useMembers';
import { useTags } from '../tags/useTags';
import { useAccount } from '../useAccount';

export interface QuickAddDefaults {
  type?: ItemType;
  /** The date of an item whose text names none. */
  day?: DayKey;
}

export type QuickAdd = ReturnType<typeof useQuickAdd>;

function useMemberTargets(projectId: string) {
  const { userId } = useAccount();
  const { members } = useMembers(projectId);

  return useMemo(
    () =>
      members.map(({ userId: id, displayName: name }) => ({
        id,
        name,
        aliases: [...name.split(' ', 1), ...(id === userId ? ['me'] : [])],
      })),
    [members, userId],
  );
}

/** Holds the typed line, and the item that it describes. */
export function useQuickAdd(projectId: string, defaults: QuickAddDefaults, draftKey: string) {
  const dateContext = useDateContext();
  const nowMs = useNow();
  const members = useMemberTargets(projectId);
  const { tags } = useTags(projectId);
  const { createItem } = useItemMutations();
  const { text, setText, restoreText, isChanged, removeDraft } = useDraftText({
    key: draftKey,
    summary: 'Quick add',
    projectId,
  });
  const [type, setType] = useState(defaults.type ?? 'task');
  const [defaultDay, setDefaultDay] = useState(defaults.day ?? null);
  const [dismissedPhrases, setDismissedPhrases] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const [addedTitle, setAddedTitle] = useState<string>();

  // The draft records its project, which the user can change without typing.
  const storeDraft = useEffectEvent(() => setText(text));
  useEffect(() => storeDraft(), [projectId]);

  const options = { type, members, tags, dismissedPhrases, defaultDay, nowMs, dateContext };
  const parsed = parseQuickAdd(text, options);
  const { title, assigneeIds, tagIds, recurrence, phrases } = parsed;
  const itemFields = {
    type,
    title,
    assigneeIds,
    tagIds,
    recurrence,
    ...resolveSchedule(parsed, options),
  };

  function changeText(nextText: string) {
    setText(nextText.replace(/[\r\n]+/g, ' '));
    setError(undefined);
    setAddedTitle(undefined);
  }

  async function addItem() {
    const validation = itemTitleSchema.safeParse(title);
    if (!validation.success) return setError(validation.error.issues[0]?.message);

    // Cleared before the write, so that a second tap cannot add the item twice.
    changeText('');
    try {
      await createItem(projectId, itemFields);
      setDismissedPhrases([]);
      setAddedTitle(title);
    } catch (writeError) {
      restoreText(text);
      setError(getErrorMessage(writeError));
    }
  }

  return {
    text,
    isChanged,
    removeDraft,
    itemFields,
    phrases,
    members,
    tags,
    defaultDay,
    error,
    addedTitle,
    changeText,
    changeType: setType,
    changeDefaultDay: setDefaultDay,
    dismissPhrase: (phrase: string) => setDismissedPhrases([...dismissedPhrases, phrase]),
    addItem,
  };
}
