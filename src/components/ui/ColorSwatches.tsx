import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import { Touchable } from './Touchable';

interface ColorSwatchesProps<Value> {
  label: string;
  options: readonly { value: Value; name: string; color: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ColorSwatches<Value>({
  label,
  options,
  value,
  onChange,
}: ColorSwatchesProps<Value>) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.name}
          role="radio"
          aria-label={option.name}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.ring, option.value === value && { borderColor: colors.text }]}
        >
          <View style={[styles.swatch, { backgroundColor: option.color }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets eight 44-point targets fit a 360-point screen with gutters.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -12,
  },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  swatch: { flex: 1, borderRadius: radii.round },
});
