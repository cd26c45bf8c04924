import { StyleSheet, View } from 'react-native';

import type { ProjectCover } from '../../api/schema.gen';
import { coverColors, radii, spacing, useTheme } from '../../theme';
import { coverColorNames, coverPatternNames } from '../../utils/projects/projectForm';
import { ColorSwatches, FieldLabel, Touchable } from '../ui';
import { Cover } from './Cover';

const colorOptions = coverColorNames.map((name) => ({
  value: name,
  name,
  color: coverColors[name],
}));

interface CoverPickerProps {
  cover: ProjectCover;
  onChange: (cover: ProjectCover) => void;
}

export function CoverPicker({ cover, onChange }: CoverPickerProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.picker}>
      <FieldLabel>Cover</FieldLabel>
      <Cover cover={cover} style={styles.preview} />
      <ColorSwatches
        label="Cover color"
        options={colorOptions}
        value={cover.color}
        onChange={(color) => onChange({ ...cover, color })}
      />
      <View role="radiogroup" aria-label="Cover pattern" style={styles.patterns}>
        {coverPatternNames.map((pattern) => (
          <Touchable
            key={pattern}
            role="radio"
            aria-label={pattern}
            aria-checked={pattern === cover.pattern}
            onPress={() => onChange({ ...cover, pattern })}
            style={[styles.pattern, pattern === cover.pattern && { borderColor: colors.text }]}
          >
            <Cover cover={{ color: cover.color, pattern }} style={styles.thumbnail} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  preview: { height: 72, borderRadius: radii.card },
  patterns: { flexDirection: 'row', gap: 2 },
  pattern: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  thumbnail: { height: 40, borderRadius: 6 },
});
