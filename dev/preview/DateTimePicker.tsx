import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/ui/Chip';
import type { DateTimePickerProps } from '../../src/services/itemServices';
import { sizes } from '../../src/theme';

/** Draws the phone's chip under a transparent browser input. */
export function DateTimePicker({
  mode,
  label,
  value,
  displayValue,
  onChange,
}: DateTimePickerProps) {
  return (
    <View style={styles.target}>
      <Chip label={displayValue} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
