import { useState } from 'react';

import { ItemForm } from '../../components/items/editor/ItemForm';
import { MissingItemState } from '../../components/items/MissingItemState';
import { Header, Screen } from '../../components/ui';
import { useItem } from '../../hooks/items/useItem';
import type { ScreenProps } from '../../navigation/types';

function ExistingItemForm({ projectId, itemId }: { projectId: string; itemId: string }) {
  const { item, ...itemState } = useItem(itemId);
  // The form keeps the item that it opened with, so a remote deletion cannot erase typed text.
  const [openedItem, setOpenedItem] = useState(item);
  if (item && !openedItem) setOpenedItem(item);

  if (openedItem) return <ItemForm projectId={projectId} item={openedItem} />;
  return (
    <>
      <Header />
      <MissingItemState {...itemState} />
    </>
  );
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const { projectId, itemId, draft } = route.params;

  return (
    <Screen>
      {itemId ? (
        <ExistingItemForm projectId={projectId} itemId={itemId} />
      ) : (
        <ItemForm projectId={projectId} draft={draft} />
      )}
    </Screen>
  );
}
