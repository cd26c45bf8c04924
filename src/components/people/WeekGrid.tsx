import { View } from 'react-native';

import type { WorkloadDay } from '../../api/schema.gen';
import { createThemedStyles, radii, sizes } from '../../theme';
import { formatDay, listDays, type DateContext, type DayKey } from '../../utils/dates';
import { describeWorkloadDay, getDayStatus } from '../../utils/people/workloadDays';
import { Icon, Touchable } from '../ui';

/** The grid's distance from the card's edge. It leaves seven 44-point cells on a 360-point screen. */
export const WEEK_GRID_INSET = 10;

const statusMarks = {
  done: { name: 'checkmark', color: 'success', size: 18 },
  open: { name: 'ellipse', color: 'warning', size: 12 },
  scheduled: { name: 'ellipse-outline', color: 'warning', size: 13 },
} as const;

interface WeekGridProps {
  personName: string;
  weekStart: DayKey;
  /** Lacks the days of a week that is still loading. */
  workloadDays: readonly WorkloadDay[];
  dateContext: DateContext;
  onDayPress: (day: DayKey) => void;
}

export function WeekGrid({
  personName,
  weekStart,
  workloadDays,
  dateContext,
  onDayPress,
}: WeekGridProps) {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {listDays(weekStart, 7).map((day) => {
        const workloadDay = workloadDays.find(({ date }) => date === day);
        const status = workloadDay && getDayStatus(workloadDay);
        const dayLabel = `${personName}, ${formatDay(day, dateContext, { weekday: 'long', month: 'long' })}`;

        return (
          <Touchable
            key={day}
            aria-label={workloadDay ? `${dayLabel}: ${describeWorkloadDay(workloadDay)}` : dayLabel}
            feedback="highlight"
            onPress={() => onDayPress(day)}
            style={[styles.cell, day === dateContext.today && styles.today]}
          >
            {status && <Icon {...statusMarks[status]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  grid: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: isDark ? colors.chrome : colors.border },
}));
