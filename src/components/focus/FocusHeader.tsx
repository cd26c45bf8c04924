import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateContext } from '../../hooks/dates/useDateContext';
import type { Focus } from '../../hooks/focus/useFocus';
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { Chip, ProgressBar, Text } from '../ui';
import { OWN_ITEMS_LABEL } from './FocusFilterSheet';

interface FocusHeaderProps {
  focus: Focus;
  onPressFilter: () => void;
}

export function FocusHeader({ focus, onPressFilter }: FocusHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dateContext = useDateContext();
  const { toDoCount, doneCount } = focus;
  const filterName = focus.filter?.name ?? OWN_ITEMS_LABEL;

  return (
    <View style={[styles.header, { paddingTop: top + spacing.md }]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Today
        </Text>
        <Chip
          icon="options-outline"
          label={filterName}
          aria-label={`Filter: ${filterName}`}
          onPress={onPressFilter}
          style={styles.filter}
        />
      </View>
      <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDay(dateContext.today, dateContext, { weekday: 'long', month: 'long' })}
      </Text>
      {toDoCount + doneCount > 0 && (
        <View style={styles.progress}>
          <Text
            weight="semiBold"
            color={toDoCount > 0 ? 'warning' : 'success'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {`${toDoCount} to do · ${doneCount} done`}
          </Text>
          <ProgressBar label="Done today" progress={doneCount / (toDoCount + doneCount)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  filter: { flexShrink: 1 },
  progress: { marginTop: spacing.xs, gap: spacing.md },
}));
