import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { brandColors, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'title' | 'onPress'> {
  label: string;
  checked: boolean;
  /** Receives the state that the user asked for. */
  onChange: (checked: boolean) => void;
}

function OptionRow({ label, checked, onChange, ...props }: OptionRowProps) {
  return (
    <ListRow
      title={label}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={props.subtitle}
      divider={false}
      trailing={null}
      onPress={() => onChange(props.role === 'radio' || !checked)}
      {...props}
    />
  );
}

export function RadioRow(props: OptionRowProps) {
  return (
    <OptionRow
      role="radio"
      icon={props.checked ? 'radio-button-on' : 'radio-button-off'}
      iconColor={props.checked ? 'accent' : 'textSecondary'}
      {...props}
    />
  );
}

export function CheckboxRow({ leading, ...props }: OptionRowProps) {
  const checkbox = (
    <View style={styles.checkbox}>
      <Icon
        name={props.checked ? 'checkbox' : 'square-outline'}
        color={props.checked ? 'accent' : 'textSecondary'}
      />
      {leading}
    </View>
  );

  return <OptionRow role="checkbox" leading={checkbox} {...props} />;
}

/** The whole row is the control; the switch only draws its state. */
export function SwitchRow(props: OptionRowProps) {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={[styles.switch, props.disabled && styles.dimmed]}>
      <Switch
        value={props.checked}
        color={colors.accent}
        thumbColor={brandColors.white}
        trackColor={{ true: colors.accent, false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );

  return <OptionRow role="switch" divider trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switch: { pointerEvents: 'none' },
  dimmed: { opacity: 0.5 },
});
