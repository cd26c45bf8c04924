import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import {
  addDaysToKey,
  formatDayRange,
  formatWeekday,
  listDays,
  parseDayKey,
  type DateContext,
  type DayKey,
} from '../../utils/dates';
import { IconButton, Text, TextButton } from '../ui';
import { WEEK_GRID_INSET } from './WeekGrid';

interface WeekStripProps {
  weekStart: DayKey;
  dateContext: DateContext;
  /** In weeks from the current one. */
  weekOffset: number;
  onChange: (weekOffset: number) => void;
}

/** The column headings of every `WeekGrid` below it. */
export function WeekStrip({ weekStart, dateContext, weekOffset, onChange }: WeekStripProps) {
  const styles = useStyles();
  const range = formatDayRange(weekStart, addDaysToKey(weekStart, 6), dateContext);

  return (
    <View style={styles.strip}>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          size={20}
          onPress={() => onChange(weekOffset - 1)}
        />
        <View style={styles.range}>
          <Text
            role="heading"
            aria-live="polite"
            weight="semiBold"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {range}
          </Text>
          {weekOffset !== 0 && <TextButton label="This week" onPress={() => onChange(0)} />}
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          size={20}
          onPress={() => onChange(weekOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.days}>
        {listDays(weekStart, 7).map((day) => {
          const isToday = day === dateContext.today;
          return (
            <View key={day} style={[styles.day, isToday && styles.today]}>
              <Text
                variant="badge"
                weight="regular"
                color={isToday ? 'success' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatWeekday(day, 'short')}
              </Text>
              <Text
                weight="semiBold"
                color={isToday ? 'success' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {parseDayKey(day).getDate()}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { paddingBottom: spacing.sm, backgroundColor: colors.chrome },
  navigation: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  range: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  days: { flexDirection: 'row', paddingHorizontal: spacing.gutter + WEEK_GRID_INSET },
  day: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: radii.control },
  today: { backgroundColor: colors.background },
}));
