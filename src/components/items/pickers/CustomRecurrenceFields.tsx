import { StyleSheet, View } from 'react-native';

import type { Recurrence, RecurrenceFrequency } from '../../../api/schema.gen';
import { MAX_RECURRENCE_INTERVAL } from '../../../config/items';
import { useDateContext } from '../../../hooks/dates/useDateContext';
import { spacing } from '../../../theme';
import { FREQUENCY_LABELS, listIsoWeekdays } from '../../../utils/items/recurrence';
import { setSelected } from '../../../utils/items/selection';
import { formatCount } from '../../../utils/text';
import { Chip, FieldLabel, IconButton, ListRow, SwitchRow } from '../../ui';
import { ChipGroup } from '../ChipGroup';

const FREQUENCIES: RecurrenceFrequency[] = ['daily', 'weekly', 'monthly', 'yearly'];

interface CustomRecurrenceFieldsProps {
  recurrence: Recurrence;
  onChange: (recurrence: Recurrence) => void;
}

export function CustomRecurrenceFields({ recurrence, onChange }: CustomRecurrenceFieldsProps) {
  const { firstWeekday } = useDateContext();
  const { frequency, interval, weekdays = [], lastDayOfMonth = false } = recurrence;
  const { unit } = FREQUENCY_LABELS[frequency];

  function selectWeekday(weekday: number, isSelected: boolean) {
    const nextWeekdays = setSelected(weekdays, weekday, isSelected).sort();
    onChange({ ...recurrence, weekdays: nextWeekdays.length > 0 ? nextWeekdays : undefined });
  }

  return (
    <>
      <ChipGroup role="radiogroup" aria-label="Frequency" style={styles.inset}>
        {FREQUENCIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={FREQUENCY_LABELS[option].adverb}
            selected={option === frequency}
            onPress={() => option !== frequency && onChange({ frequency: option, interval })}
          />
        ))}
      </ChipGroup>
      <ListRow
        title={`Every ${interval === 1 ? unit : formatCount(interval, unit)}`}
        trailing={
          <ChipGroup>
            <IconButton
              icon="remove-circle-outline"
              label="Decrease the interval"
              disabled={interval <= 1}
              onPress={() => onChange({ ...recurrence, interval: interval - 1 })}
            />
            <IconButton
              icon="add-circle-outline"
              label="Increase the interval"
              disabled={interval >= MAX_RECURRENCE_INTERVAL}
              onPress={() => onChange({ ...recurrence, interval: interval + 1 })}
            />
          </ChipGroup>
        }
      />
      {frequency === 'weekly' && (
        <View style={styles.inset}>
          <FieldLabel>On these days</FieldLabel>
          <ChipGroup style={styles.weekdays}>
            {listIsoWeekdays(firstWeekday).map(({ isoWeekday, name }) => (
              <Chip
                key={name}
                role="checkbox"
                aria-label={name}
                label={name.slice(0, 1)}
                selected={weekdays.includes(isoWeekday)}
                onPress={() => selectWeekday(isoWeekday, !weekdays.includes(isoWeekday))}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {frequency === 'monthly' && (
        <SwitchRow
          label="On the last day of the month"
          checked={lastDayOfMonth}
          onChange={(checked) => onChange({ ...recurrence, lastDayOfMonth: checked })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  weekdays: { justifyContent: 'space-between', columnGap: 0 },
});
