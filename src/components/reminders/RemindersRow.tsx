import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError, ListRow, Text } from '../ui';
import { ReminderSheet, type ReminderSheetProps } from './ReminderSheet';
import { ReminderSummary } from './ReminderSummary';

interface RemindersRowProps extends Omit<ReminderSheetProps, 'onClose'> {
  error?: string;
  /** Says why the list may be incomplete. */
  notice?: string;
}

export function RemindersRow({ error, notice, ...props }: RemindersRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const reminders = [...props.reminders].sort(
    (a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt),
  );

  return (
    <>
      <ListRow
        icon="alarm-outline"
        accessibilityHint="Opens the reminders"
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.reminders}>
          {reminders.length === 0 && <Text color="textSecondary">Add a reminder</Text>}
          {reminders.map((reminder) => (
            <ReminderSummary key={reminder.id} item={props.item} reminder={reminder} />
          ))}
          {notice && (
            <Text variant="metadata" color="textSecondary">
              {notice}
            </Text>
          )}
          <FieldError message={error} />
        </View>
      </ListRow>
      {isOpen && (
        <ReminderSheet {...props} reminders={reminders} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reminders: { gap: spacing.sm } });
