import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import {
  moveEventStart,
  pickSchedule,
  type Schedule,
  type ScheduledItem,
} from '../../../utils/dates';
import {
  changeAllDay,
  END_BEFORE_START_MESSAGE,
  isEndBeforeStart,
} from '../../../utils/items/scheduleEdits';
import { SwitchRow } from '../../ui';
import { DateTimeRow } from './DateTimeRow';

interface ScheduleFieldsProps {
  /** Must have a date. */
  item: ScheduledItem;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({ item, onChange }: ScheduleFieldsProps) {
  const { timeZone } = useCurrentUser();
  const schedule = pickSchedule(item);
  const { dueAt, startAt, endAt, allDay } = schedule;

  return (
    <>
      {item.type !== 'event' && dueAt && (
        <DateTimeRow
          label="Due"
          icon="time-outline"
          value={dueAt}
          allDay={allDay}
          onChange={(value) => onChange({ ...schedule, dueAt: value })}
        />
      )}
      {startAt && (
        <DateTimeRow
          label="Start"
          icon="time-outline"
          value={startAt}
          allDay={allDay}
          onChange={(value) => onChange(moveEventStart(schedule, value))}
        />
      )}
      {endAt && (
        <DateTimeRow
          label="End"
          icon="flag-outline"
          value={endAt}
          allDay={allDay}
          error={isEndBeforeStart(schedule) ? END_BEFORE_START_MESSAGE : undefined}
          onChange={(value) => onChange({ ...schedule, endAt: value })}
        />
      )}
      <SwitchRow
        label="All day"
        icon="sunny-outline"
        checked={allDay}
        onChange={(checked) => onChange(changeAllDay(item, checked, timeZone))}
      />
    </>
  );
}
