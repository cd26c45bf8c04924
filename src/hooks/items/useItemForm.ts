import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Item } from '../../api/schema.gen';
import type { ItemEditorParams } from '../../navigation/areas/items';
import {
  createFormValues,
  createItemFormSchema,
  getTypedText,
  type ItemFormValues,
} from '../../utils/items/itemForm';
import { useDraft } from '../drafts/useDraft';
import { useDraftGuard } from '../drafts/useDraftGuard';
import { useCurrentUser } from '../session/useCurrentUser';
import { useAccount } from '../useAccount';

interface ItemDraft {
  /** The base of the patch, so that a restored draft does not revert what others changed since. */
  initialValues: ItemFormValues;
  values: ItemFormValues;
}

/** The editor's form, which is kept as a draft from its first change until Save or Discard. */
export function useItemForm(params: ItemEditorParams, item: Item | undefined) {
  const { projectId, itemId, presetFields = {}, recoveredFiles = [] } = params;
  const { timeZone } = useCurrentUser();
  const { createId } = useAccount();
  // Each new item has its own draft, so that starting another one overwrites nothing.
  const [draftId] = useState(() => itemId ?? params.draftId ?? createId());
  const reopenParams = { projectId, itemId, presetFields, draftId };
  const draftKey = `item/${draftId}`;
  const draft = useDraft<ItemDraft>(draftKey);

  const [{ initialValues, values: startValues }] = useState((): ItemDraft => {
    const values = createFormValues(item ?? presetFields, Date.now(), timeZone);
    return draft.restoredValue ?? { initialValues: values, values };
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

  return { form, initialValues, reopenParams, removeDraft: draft.remove, allowLeaving };
}
