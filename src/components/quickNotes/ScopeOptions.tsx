import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { RadioRow, Text } from '../ui';

interface ScopeOptionsProps<Scope extends string> {
  title: string;
  options: readonly (readonly [scope: Scope, label: string])[];
  value: Scope;
  disabled: boolean;
  onChange: (scope: Scope) => void;
}

export function ScopeOptions<Scope extends string>({
  title,
  options,
  value,
  disabled,
  onChange,
}: ScopeOptionsProps<Scope>) {
  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="metadata" weight="semiBold" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {options.map(([scope, label]) => (
        <RadioRow
          key={scope}
          label={label}
          checked={scope === value}
          disabled={disabled}
          onChange={() => scope !== value && onChange(scope)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
