import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, IconButton, TextButton, type LabeledAction } from '../ui';

interface CalendarOptionsProps {
  action: LabeledAction | undefined;
  /** Undefined while the selected filter decides the types. */
  showsTasks: boolean | undefined;
  onChangeShowsTasks: (showsTasks: boolean) => void;
  /** Undefined where the grid cannot collapse. */
  isGridExpanded: boolean | undefined;
  onChangeGridExpanded: (isGridExpanded: boolean) => void;
}

export function CalendarOptions({
  action,
  showsTasks,
  onChangeShowsTasks,
  isGridExpanded,
  onChangeGridExpanded,
}: CalendarOptionsProps) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {showsTasks !== undefined && (
          <Chip
            role="checkbox"
            label="Show tasks"
            icon={showsTasks ? 'checkmark-circle' : 'ellipse-outline'}
            selected={showsTasks}
            onPress={() => onChangeShowsTasks(!showsTasks)}
          />
        )}
      </View>
      {isGridExpanded !== undefined && (
        <IconButton
          icon={isGridExpanded ? 'chevron-up' : 'chevron-down'}
          label={isGridExpanded ? 'Show two weeks' : 'Show the whole month'}
          size={20}
          onPress={() => onChangeGridExpanded(!isGridExpanded)}
        />
      )}
      <View style={styles.side}>{action && <TextButton {...action} style={styles.action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  // Sides of equal width center the arrow between them. With large text they grow and wrap.
  side: { flexDirection: 'row', flexGrow: 1, minWidth: 140 },
  action: { marginLeft: 'auto' },
});
