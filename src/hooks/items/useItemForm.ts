import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Item } from '../../api/schema.gen';
import type { ItemEditorParams } from '../../navigation/areas/items';
import { refreshItemDraft, type ItemDraft } from '../../utils/items/itemDraft';
import { createFormValues, createItemFormSchema, getTypedText } from '../../utils/items/itemForm';
import { useDraft } from '../drafts/useDraft';
import { useDraftGuard } from '../drafts/useDraftGuard';
import { useCurrentUser } from '../session/useCurrentUser';
import { useAccount } from '../useAccount';

/** The editor's form, which is kept as a draft from its first change until Save or Discard. */
export function useItemForm(params: ItemEditorParams, item: Item | undefined) {
  const { projectId, itemId, presetFields = {}, recoveredFiles = [] } = params;
  const { timeZone } = useCurrentUser();
  const { createId } = useAccount();
  // A new item is created with this ID, so a draft that outlives its save cannot add a second one.
  const [draftId] = useState(() => itemId ?? params.draftId ?? createId());
  const reopenParams = { projectId, itemId, presetFields, draftId };
  const draftKey = `item/${draftId}`;
  const draft = useDraft<ItemDraft>(draftKey);

  const [{ initialValues, values: startValues }] = useState((): ItemDraft => {
    const values = createFormValues(item ?? presetFields, Date.now(), timeZone);
    if (!draft.restoredValue) return { initialValues: values, values };
    return item ? refreshItemDraft(draft.restoredValue, values) : draft.restoredValue;
  });
  const form = useForm({
    defaultValues: { ...startValues, files: [...startValues.files, ...recoveredFiles] },
    resolver: zodResolver(createItemFormSchema(timeZone)),
  });

  const storeDraft = useEffectEvent(() => {
    const values = form.getValues();
    // A title typed into quick add is unsaved too.
    const isChanged =
      presetFields.title || JSON.stringify(values) !== JSON.stringify(initialValues);
    if (!isChanged) return draft.remove();
    draft.save(
      { initialValues, values },
      {
        summary: item ? `Edit “${item.title}”` : `New ${values.type}`,
        typedText: getTypedText(values),
        projectId,
        itemId,
        route: { name: 'ItemEditor', params: reopenParams },
      },
    );
  });
  useEffect(() => {
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: () => storeDraft() });
  }, [form]);

  // A running save cannot be discarded. If it fails after the screen is left, the draft remains.
  const allowLeaving = useDraftGuard(form.formState.isSubmitting ? [] : [draftKey]);

  return {
    form,
    itemId: draftId,
    initialValues,
    reopenParams,
    removeDraft: draft.remove,
    allowLeaving,
  };
}
