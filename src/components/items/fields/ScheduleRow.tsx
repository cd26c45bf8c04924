import { useState } from 'react';

import { useDateContext } from '../../../hooks/dates/useDateContext';
import type { ColorName } from '../../../theme';
import { formatSchedule, type Schedule, type ScheduledItem } from '../../../utils/dates';
import { ListRow } from '../../ui';
import { ScheduleSheet } from '../pickers/ScheduleSheet';

interface ScheduleRowProps {
  item: ScheduledItem;
  color?: ColorName;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleRow({ item, color, onChange }: ScheduleRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const schedule = formatSchedule(item, useDateContext());
  const title = item.type === 'event' && item.allDay ? `${schedule} · all day` : schedule;

  return (
    <>
      <ListRow
        aria-label={title ? `Date: ${title}` : undefined}
        icon="time-outline"
        iconColor="textSecondary"
        title={title ?? 'Add a due date'}
        color={title ? color : 'textSecondary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScheduleSheet item={item} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
