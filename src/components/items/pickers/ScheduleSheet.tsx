import { useState } from 'react';

import { useDateContext } from '../../../hooks/dates/useDateContext';
import {
  formatDay,
  getItemDate,
  moveToDay,
  pickSchedule,
  type Schedule,
  type ScheduledItem,
} from '../../../utils/dates';
import {
  EMPTY_SCHEDULE,
  isEndBeforeStart,
  isSameSchedule,
  listDayPresets,
} from '../../../utils/items/scheduleEdits';
import { ListRow, SectionHeader, Sheet, TextButton, type IconName } from '../../ui';
import { ScheduleFields } from './ScheduleFields';

const PRESET_ICONS: Record<string, IconName> = {
  Today: 'today-outline',
  Tomorrow: 'arrow-forward-circle-outline',
  Weekend: 'cafe-outline',
  'Next week': 'play-forward-outline',
};

interface ScheduleSheetProps {
  item: ScheduledItem;
  onChange: (schedule: Schedule) => void;
  onClose: () => void;
}

/** A preset applies at once and keeps the time; the fields below apply on Done. */
export function ScheduleSheet({ item, onChange, onClose }: ScheduleSheetProps) {
  const context = useDateContext();
  const isDated = getItemDate(item) !== null;
  const [initialSchedule] = useState(() =>
    isDated ? pickSchedule(item) : moveToDay(item, context.today, context.timeZone),
  );
  const [schedule, setSchedule] = useState(initialSchedule);
  const draft = { type: item.type, ...schedule };
  const isInvalid = isEndBeforeStart(schedule);

  function applySchedule(nextSchedule: Schedule) {
    onClose();
    onChange(nextSchedule);
  }

  return (
    <Sheet
      title={item.type === 'event' ? 'Date and time' : 'Due date'}
      hasUnsavedChanges={!isSameSchedule(initialSchedule, schedule)}
      onClose={onClose}
      headerAction={
        <TextButton
          label="Done"
          size="body"
          disabled={isInvalid}
          onPress={() => applySchedule(schedule)}
        />
      }
    >
      {listDayPresets(context).map(({ label, day }) => (
        <ListRow
          key={label}
          aria-label={label}
          title={label}
          icon={PRESET_ICONS[label]}
          value={formatDay(day, context, { weekday: 'short' })}
          divider={false}
          trailing={null}
          disabled={isInvalid}
          onPress={() => applySchedule(moveToDay(draft, day, context.timeZone))}
        />
      ))}
      {isDated && item.type !== 'event' && (
        <ListRow
          title="No date"
          icon="close-circle-outline"
          divider={false}
          trailing={null}
          onPress={() => applySchedule(EMPTY_SCHEDULE)}
        />
      )}
      <SectionHeader title="Or choose" />
      <ScheduleFields item={draft} onChange={setSchedule} />
    </Sheet>
  );
}
