import { useState } from 'react';

import { ItemForm } from '../../components/items/editor/ItemForm';
import { MissingItemState } from '../../components/items/MissingItemState';
import { Header, Screen } from '../../components/ui';
import { useAttachments } from '../../hooks/attachments/useAttachments';
import { useItem } from '../../hooks/items/useItem';
import { useReminders } from '../../hooks/reminders/useReminders';
import type { ItemEditorParams } from '../../navigation/areas/items';
import type { ScreenProps } from '../../navigation/types';

function ExistingItemForm({ params, itemId }: { params: ItemEditorParams; itemId: string }) {
  const { projectId } = params;
  const { item, ...itemState } = useItem(itemId);
  const { reminders } = useReminders(projectId, itemId);
  const { attachments } = useAttachments(projectId, itemId);
  // The form keeps the item that it opened with, so a remote deletion cannot erase typed text.
  const [openedItem, setOpenedItem] = useState(item);
  if (item && !openedItem) setOpenedItem(item);

  if (openedItem) {
    return (
      <ItemForm
        params={params}
        item={openedItem}
        savedReminders={reminders}
        savedAttachments={attachments}
      />
    );
  }
  return (
    <>
      <Header />
      <MissingItemState {...itemState} />
    </>
  );
}

export function ItemEditorScreen({ route: { params } }: ScreenProps<'ItemEditor'>) {
  return (
    <Screen>
      {params.itemId ? (
        <ExistingItemForm params={params} itemId={params.itemId} />
      ) : (
        <ItemForm params={params} />
      )}
    </Screen>
  );
}
