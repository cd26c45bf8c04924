import { useState } from 'react';

import type { Recurrence } from '../../../api/schema.gen';
import { formatRecurrence, RECURRENCE_PRESETS } from '../../../utils/items/recurrence';
import { RadioRow, Sheet, TextButton } from '../../ui';
import { CustomRecurrenceFields } from './CustomRecurrenceFields';

const DEFAULT_CUSTOM_RECURRENCE: Recurrence = { frequency: 'weekly', interval: 1 };

interface RepeatSheetProps {
  recurrence: Recurrence | null;
  onChange: (recurrence: Recurrence | null) => void;
  onClose: () => void;
}

export function RepeatSheet({ recurrence, onChange, onClose }: RepeatSheetProps) {
  const [customRecurrence, setCustomRecurrence] = useState<Recurrence | null>(null);
  const initialCustomRecurrence = recurrence ?? DEFAULT_CUSTOM_RECURRENCE;
  const currentLabel = recurrence && formatRecurrence(recurrence);
  const isCustom =
    currentLabel !== null && !RECURRENCE_PRESETS.map(formatRecurrence).includes(currentLabel);

  function applyRecurrence(nextRecurrence: Recurrence | null) {
    onClose();
    onChange(nextRecurrence);
  }

  if (customRecurrence) {
    return (
      <Sheet
        title={formatRecurrence(customRecurrence)}
        label="Custom repeat"
        hasUnsavedChanges={
          formatRecurrence(customRecurrence) !== formatRecurrence(initialCustomRecurrence)
        }
        onClose={onClose}
        headerAction={
          <TextButton label="Done" size="body" onPress={() => applyRecurrence(customRecurrence)} />
        }
      >
        <CustomRecurrenceFields recurrence={customRecurrence} onChange={setCustomRecurrence} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Repeat" onClose={onClose}>
      <RadioRow label="Never" checked={!recurrence} onChange={() => applyRecurrence(null)} />
      {RECURRENCE_PRESETS.map((preset) => {
        const label = formatRecurrence(preset);
        return (
          <RadioRow
            key={label}
            label={label}
            checked={label === currentLabel}
            onChange={() => applyRecurrence(preset)}
          />
        );
      })}
      <RadioRow
        label="Custom"
        subtitle={isCustom ? currentLabel : undefined}
        checked={isCustom}
        onChange={() => setCustomRecurrence(initialCustomRecurrence)}
      />
    </Sheet>
  );
}
