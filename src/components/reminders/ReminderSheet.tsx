import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ReminderAudience } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useNow } from '../../hooks/dates/useNow';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { getNextFullHour } from '../../utils/items/scheduleEdits';
import {
  isInFuture,
  listReminderPresets,
  PAST_REMINDER_MESSAGE,
  type ReminderDraft,
  type ReminderTime,
} from '../../utils/reminders/reminderTimes';
import { ChipGroup } from '../items/ChipGroup';
import { DateTimeRow } from '../items/pickers/DateTimeRow';
import { Button, Chip, IconButton, ListRow, SectionHeader, Sheet, Text } from '../ui';
import { ReminderSummary, type ListedReminder, type RemindedItem } from './ReminderSummary';

export interface ReminderSheetProps {
  item: RemindedItem;
  reminders: ListedReminder[];
  onAdd: (reminder: ReminderDraft) => void;
  onRemove: (reminderId: string) => void;
  onClose: () => void;
}

export function ReminderSheet({ item, reminders, onAdd, onRemove, onClose }: ReminderSheetProps) {
  const context = useDateContext();
  const nowMs = useNow();
  const { createId } = useAccount();
  const [audience, setAudience] = useState<ReminderAudience>('me');
  const [customFireAt, setCustomFireAt] = useState(() => getNextFullHour(nowMs, context.timeZone));

  const customTime = { fireAt: customFireAt, offsetMinutes: null };
  const isCustomTimeValid = isInFuture(customTime, nowMs);
  const hasAssignees = item.assigneeIds.length > 0;

  function addReminder({ fireAt, offsetMinutes }: ReminderTime) {
    onClose();
    onAdd({ id: createId(), audience, fireAt, offsetMinutes });
  }

  return (
    <Sheet title="Reminders" onClose={onClose}>
      {reminders.map((reminder) => (
        <ListRow
          key={reminder.id}
          icon="alarm-outline"
          divider={false}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Delete the reminder for ${formatDateTime(reminder.fireAt, context)}`}
              color="textSecondary"
              size={20}
              onPress={() => onRemove(reminder.id)}
            />
          }
        >
          <ReminderSummary item={item} reminder={reminder} />
        </ListRow>
      ))}
      {reminders.length > 0 && <SectionHeader title="Add another" />}
      <ChipGroup role="radiogroup" aria-label="Who is reminded" style={styles.audience}>
        <Chip
          role="radio"
          label="Me"
          selected={audience === 'me'}
          onPress={() => setAudience('me')}
        />
        <Chip
          role="radio"
          label="Assignees"
          selected={audience === 'assignees'}
          disabled={!hasAssignees}
          onPress={() => setAudience('assignees')}
        />
        {!hasAssignees && (
          <Text variant="metadata" color="textSecondary">
            Nobody is assigned yet
          </Text>
        )}
      </ChipGroup>
      {listReminderPresets(item, context, nowMs).map((preset) => (
        <ListRow
          key={preset.label}
          title={preset.label}
          value={formatDateTime(preset.fireAt, context)}
          divider={false}
          trailing={null}
          onPress={() => addReminder(preset)}
        />
      ))}
      <SectionHeader title="Or choose" />
      <DateTimeRow
        label="Remind"
        icon="alarm-outline"
        value={customFireAt}
        error={isCustomTimeValid ? undefined : PAST_REMINDER_MESSAGE}
        onChange={setCustomFireAt}
      />
      <Button
        label="Add reminder"
        disabled={!isCustomTimeValid}
        onPress={() => addReminder(customTime)}
        style={styles.addButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  audience: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  addButton: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
