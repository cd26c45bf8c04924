import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { useSelectedFilter } from '../../hooks/filters/useSelectedFilter';
import { createThemedStyles, spacing } from '../../theme';
import { Chip } from '../ui';
import { ChipStrip } from './ChipStrip';

/** How much of the preceding chips stays in view beside the selected one, in points. */
const LEADING_CONTEXT_WIDTH = 150;

export const FilterChipBar = memo(function FilterChipBar({ projectId }: { projectId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chips, filter, selectFilter } = useSelectedFilter(projectId);
  const stripRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[filter.id] ?? 0;

  // The selection also changes from the other tab and the filter editor.
  useEffect(() => {
    stripRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_CONTEXT_WIDTH) });
  }, [selectedOffset]);

  function recordOffset(chipId: string, { nativeEvent }: LayoutChangeEvent) {
    setChipOffsets((offsets) => ({ ...offsets, [chipId]: nativeEvent.layout.x }));
  }

  return (
    <View role="toolbar" aria-label="Filter" style={styles.bar}>
      <ChipStrip ref={stripRef}>
        <Chip
          icon="options-outline"
          aria-label="Filters"
          onPress={() => navigation.navigate('Filters', { projectId })}
        />
        {chips.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === filter.id}
            onPress={() => selectFilter(id)}
            onLayout={(event) => recordOffset(id, event)}
            style={styles.chip}
          />
        ))}
      </ChipStrip>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.chrome, paddingBottom: spacing.xs },
  chip: { maxWidth: 180 },
}));
