import type { CreateItemRequest, ItemType } from '../../api/schema.gen';
import type { PickedFile } from '../../services/itemServices';
import type { DayKey } from '../../utils/dates';
import { AssignedItemsScreen } from '../../views/items/AssignedItemsScreen';
import { DeletedItemsScreen } from '../../views/items/DeletedItemsScreen';
import { ItemDetailScreen } from '../../views/items/ItemDetailScreen';
import { ItemEditorScreen } from '../../views/items/ItemEditorScreen';
import { PhotoViewerScreen } from '../../views/items/PhotoViewerScreen';
import { editorScreenOptions } from '../screenOptions';
import { Stack } from '../Stack';

export type ItemEditorParams = {
  projectId: string;
  /** Without it, the editor creates an item. */
  itemId?: string;
  /** The values that a new item starts with. */
  presetFields?: Partial<CreateItemRequest>;
  /** Names the stored draft of a new item to continue, and becomes the item's ID. */
  draftId?: string;
  /** Photos that were taken while Android ended the app. */
  recoveredFiles?: PickedFile[];
};

export type ItemRoutes = {
  ItemDetail: { projectId: string; itemId: string };
  ItemEditor: ItemEditorParams;
  AssignedItems: { projectId: string; userId: string; type?: ItemType; day?: DayKey };
  DeletedItems: { projectId: string };
  PhotoViewer: { projectId: string; itemId: string; attachmentId: string };
};

export const itemScreens = (
  <>
    <Stack.Screen
      name="ItemDetail"
      component={ItemDetailScreen}
      getId={({ params }) => params.itemId}
    />
    <Stack.Screen
      name="ItemEditor"
      component={ItemEditorScreen}
      options={editorScreenOptions}
      getId={({ params }) => params.itemId}
    />
    <Stack.Screen name="AssignedItems" component={AssignedItemsScreen} />
    <Stack.Screen name="DeletedItems" component={DeletedItemsScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);

export const itemLinks = {
  ItemDetail: 'projects/:projectId/items/:itemId',
  DeletedItems: 'projects/:projectId/deleted-items',
};
