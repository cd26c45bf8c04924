import { useState } from 'react';

import type { Recurrence } from '../../../api/schema.gen';
import { formatRecurrence } from '../../../utils/items/recurrence';
import { ListRow } from '../../ui';
import { RepeatSheet } from '../pickers/RepeatSheet';

interface RepeatRowProps {
  recurrence: Recurrence | null;
  onChange: (recurrence: Recurrence | null) => void;
}

export function RepeatRow({ recurrence, onChange }: RepeatRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const title = recurrence && formatRecurrence(recurrence);

  return (
    <>
      <ListRow
        aria-label={`Repeat: ${title ?? 'Never'}`}
        icon="repeat"
        title={title ?? 'Repeat'}
        color={title ? undefined : 'textSecondary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RepeatSheet recurrence={recurrence} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
