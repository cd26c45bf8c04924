import { View } from 'react-native';

import type { Item } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useMemberLookup } from '../../hooks/items/useMemberLookup';
import type { Local } from '../../offline/types';
import { formatDateTime, type ScheduledItem } from '../../utils/dates';
import { joinNames } from '../../utils/joinNames';
import { formatOffset, needsDate, type ReminderDraft } from '../../utils/reminders/reminderTimes';
import { SyncStateLabel } from '../items/MetadataLabel';
import { Text } from '../ui';

export type RemindedItem = ScheduledItem & Pick<Item, 'projectId' | 'assigneeIds'>;

export type ListedReminder = Local<ReminderDraft> & { sent?: boolean };

/** A reminder's time, and under it its recipients. */
export function ReminderSummary({
  item,
  reminder,
}: {
  item: RemindedItem;
  reminder: ListedReminder;
}) {
  const context = useDateContext();
  const { listNames } = useMemberLookup(item.projectId);
  const { audience, offsetMinutes, sent } = reminder;
  const assigneeNames = joinNames(listNames(item.assigneeIds)) || 'the assignees (none yet)';
  const isOff = needsDate(reminder, item);
  const details = [
    sent && !isOff && 'Sent',
    offsetMinutes !== null && formatOffset(offsetMinutes, item.allDay),
    `For ${audience === 'me' ? 'you' : assigneeNames}`,
  ];

  return (
    <View>
      <Text color={sent || isOff ? 'textSecondary' : 'text'}>
        {isOff ? 'Off until there is a date' : formatDateTime(reminder.fireAt, context)}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      <SyncStateLabel syncState={reminder.syncState} />
    </View>
  );
}
