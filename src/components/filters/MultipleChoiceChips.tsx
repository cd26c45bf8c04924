import { View } from 'react-native';

import { ChipGroup } from '../items/ChipGroup';
import { Chip, FieldLabel } from '../ui';

interface MultipleChoiceChipsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; dotColor?: string }[];
  selectedValues: Value[];
  disabled: boolean;
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => void;
}

/** A multiple choice in which an empty selection, shown as "Any", selects everything. */
export function MultipleChoiceChips<Value extends string>({
  label,
  options,
  selectedValues,
  disabled,
  onChange,
}: MultipleChoiceChipsProps<Value>) {
  function toggleValue(toggledValue: Value) {
    const values = options.map(({ value }) => value);
    onChange(values.filter((value) => selectedValues.includes(value) !== (value === toggledValue)));
  }

  return (
    <View role="group" aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Any"
          selected={selectedValues.length === 0}
          disabled={disabled}
          onPress={() => onChange([])}
        />
        {options.map(({ value, label: optionLabel, dotColor }) => (
          <Chip
            key={value}
            role="checkbox"
            label={optionLabel}
            dotColor={dotColor}
            selected={selectedValues.includes(value)}
            disabled={disabled}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
