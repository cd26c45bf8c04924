import { useState } from 'react';

import type { Item } from '../../../api/schema.gen';
import { useCanDeleteItem } from '../../../hooks/items/useCanDeleteItem';
import { ActionMenu, IconButton } from '../../ui';

interface ItemHeaderActionsProps {
  item: Item;
  onEdit: () => void;
  onDelete: () => void;
}

export function ItemHeaderActions({ item, onEdit, onDelete }: ItemHeaderActionsProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canDelete = useCanDeleteItem(item);

  return (
    <>
      <IconButton icon="create-outline" label="Edit" onPress={onEdit} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: `Edit ${item.type}`, icon: 'create-outline', onPress: onEdit },
          {
            label: `Delete ${item.type}`,
            icon: 'trash-outline',
            destructive: true,
            disabledReason: canDelete
              ? undefined
              : 'Only its creator or the project owner can delete it.',
            onPress: onDelete,
          },
        ]}
      />
    </>
  );
}
