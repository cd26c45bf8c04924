import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, TextButton, type LabeledAction } from '../ui';

interface CalendarOptionsProps {
  action: LabeledAction | undefined;
  /** Undefined while the selected filter decides the types. */
  showsTasks: boolean | undefined;
  onChangeShowsTasks: (showsTasks: boolean) => void;
}

export function CalendarOptions({ action, showsTasks, onChangeShowsTasks }: CalendarOptionsProps) {
  return (
    <View style={styles.row}>
      {showsTasks !== undefined && (
        <Chip
          role="checkbox"
          label="Show tasks"
          icon={showsTasks ? 'checkmark-circle' : 'ellipse-outline'}
          selected={showsTasks}
          onPress={() => onChangeShowsTasks(!showsTasks)}
        />
      )}
      {action && <TextButton {...action} style={styles.action} />}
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
  action: { marginLeft: 'auto' },
});
