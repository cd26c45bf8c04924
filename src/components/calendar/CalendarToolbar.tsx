import { useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '../../theme';
import { formatMonth, type DayKey } from '../../utils/dates';
import { Chip, IconButton, Text } from '../ui';

export type CalendarMode = 'month' | 'agenda';

const MODES: { mode: CalendarMode; label: string }[] = [
  { mode: 'month', label: 'Month' },
  { mode: 'agenda', label: 'Agenda' },
];

// Estimates in points, which decide whether the month's name fits beside the controls.
const CONTROLS_WIDTH = 260;
const TITLE_CHARACTER_WIDTH = 11;

interface CalendarToolbarProps {
  month: DayKey;
  mode: CalendarMode;
  onShiftMonth: (monthCount: number) => void;
  onChangeMode: (mode: CalendarMode) => void;
}

export function CalendarToolbar({ month, mode, onShiftMonth, onChangeMode }: CalendarToolbarProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const title = formatMonth(month);
  const isTitleTooWide = title.length * TITLE_CHARACTER_WIDTH > width - CONTROLS_WIDTH;

  return (
    <View style={styles.toolbar}>
      <Text
        role="heading"
        aria-label={title}
        aria-live="polite"
        variant="title"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {isTitleTooWide ? formatMonth(month, 'short') : title}
      </Text>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        size={20}
        onPress={() => onShiftMonth(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        size={20}
        onPress={() => onShiftMonth(1)}
      />
      <View role="radiogroup" aria-label="View" style={styles.modes}>
        {MODES.map((option) => (
          <Chip
            key={option.mode}
            role="radio"
            label={option.label}
            selected={option.mode === mode}
            onPress={() => onChangeMode(option.mode)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.chrome,
  },
  // The title overlaps the empty edge of the first arrow's touch target.
  title: { flexGrow: 1, marginRight: -spacing.md },
  modes: { flexDirection: 'row', gap: spacing.xs },
}));
