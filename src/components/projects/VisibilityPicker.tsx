import { StyleSheet, View } from 'react-native';

import type { ProjectVisibility } from '../../api/schema.gen';
import { spacing } from '../../theme';
import { visibilityOptions } from '../../utils/projects/visibility';
import { Card, FieldLabel, RadioRow } from '../ui';

interface VisibilityPickerProps {
  visibility: ProjectVisibility;
  onChange: (visibility: ProjectVisibility) => void;
}

export function VisibilityPicker({ visibility, onChange }: VisibilityPickerProps) {
  return (
    <View style={styles.picker}>
      <FieldLabel>Who sees what</FieldLabel>
      <Card role="radiogroup" aria-label="Visibility" style={styles.options}>
        {(['private', 'transparent'] as const).map((option, index) => (
          <RadioRow
            key={option}
            label={visibilityOptions[option].label}
            subtitle={visibilityOptions[option].explanation}
            checked={option === visibility}
            divider={index === 0}
            onChange={() => onChange(option)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm }, options: { padding: 0 } });
