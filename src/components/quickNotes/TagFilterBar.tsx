import { ScrollView } from 'react-native';

import type { Tag } from '../../api/schema.gen';
import { createThemedStyles, spacing } from '../../theme';
import { Chip } from '../ui';

interface TagFilterBarProps {
  tags: Tag[];
  selectedId: string | undefined;
  onSelect: (tagId: string | undefined) => void;
}

export function TagFilterBar({ tags, selectedId, onSelect }: TagFilterBarProps) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All notes" selected={!selectedId} onPress={() => onSelect(undefined)} />
      {tags.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          selected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.chrome },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
