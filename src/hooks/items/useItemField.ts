import { useController, type Control } from 'react-hook-form';

import type { ItemFormValues } from '../../utils/items/itemForm';

/**
 * One field of the item editor. It ignores changes during a save, which has already read the
 * values: `pointerEvents` does not stop a hardware keyboard or a screen reader.
 */
export function useItemField<Name extends keyof ItemFormValues>(
  control: Control<ItemFormValues>,
  name: Name,
) {
  const { field, fieldState, formState } = useController({ control, name });
  const { isSubmitting } = formState;

  function onChange(value: ItemFormValues[Name]): void {
    if (!isSubmitting) field.onChange(value);
  }

  return { ref: field.ref, value: field.value, error: fieldState.error?.message, onChange };
}
