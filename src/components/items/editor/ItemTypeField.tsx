import { useRef } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import type { ItemType } from '../../../api/schema.gen';
import { ITEM_TYPES } from '../../../config/items';
import { useNow } from '../../../hooks/dates/useNow';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import type { Schedule } from '../../../utils/dates';
import type { ItemFormValues } from '../../../utils/items/itemForm';
import { convertSchedule, isSameSchedule } from '../../../utils/items/scheduleEdits';
import { ITEM_TYPE_LABELS } from '../../../utils/items/status';
import { Chip } from '../../ui';
import { ChipGroup } from '../ChipGroup';

export function ItemTypeField({ form }: { form: UseFormReturn<ItemFormValues> }) {
  const { timeZone } = useCurrentUser();
  const nowMs = useNow();
  const selectedType = useWatch({ control: form.control, name: 'type' });
  const { isSubmitting } = useFormState({ control: form.control });
  const lastConversion = useRef<{ source: Schedule; result: Schedule }>(undefined);

  /** A conversion can drop an end or add a date, so the next one starts from the user's own dates. */
  function getSourceSchedule(): Schedule {
    const schedule = form.getValues('schedule');
    const conversion = lastConversion.current;
    return conversion && isSameSchedule(conversion.result, schedule) ? conversion.source : schedule;
  }

  function changeType(type: ItemType) {
    if (isSubmitting) return;
    const source = getSourceSchedule();
    const schedule = convertSchedule(source, type, nowMs, timeZone);
    lastConversion.current = { source, result: schedule };
    form.setValue('type', type, { shouldDirty: true });
    form.setValue('schedule', schedule, { shouldDirty: true });
  }

  return (
    <ChipGroup role="radiogroup" aria-label="Type">
      {ITEM_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={ITEM_TYPE_LABELS[type]}
          selected={type === selectedType}
          onPress={() => changeType(type)}
        />
      ))}
    </ChipGroup>
  );
}
