import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Item } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { COMPACT_FONT_SCALE, spacing, TRANSITION_DURATION_MS } from '../../theme';
import { selectWeeks, type MonthGrid } from '../../utils/calendar/monthGrid';
import { formatWeekday, getMonthStart, type DayKey } from '../../utils/dates';
import { Text } from '../ui';
import { DayCell } from './DayCell';

// Distances in points.
const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 160;

const COLLAPSED_WEEK_COUNT = 2;

interface MonthViewProps {
  grid: MonthGrid;
  /** Collapses the grid to two weeks, which include this day. */
  collapsedDay: DayKey | undefined;
  itemsByDay: Map<DayKey, Item[]>;
  onShiftMonth: (monthCount: number) => void;
  onPressDay: (day: DayKey) => void;
}

export const MonthView = memo(function MonthView({
  grid,
  collapsedDay,
  itemsByDay,
  onShiftMonth,
  onPressDay,
}: MonthViewProps) {
  const dateContext = useDateContext();
  const weeks = collapsedDay ? selectWeeks(grid, collapsedDay, COLLAPSED_WEEK_COUNT) : grid.weeks;
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        const monthCount = -Math.sign(translationX);
        scheduleOnRN(onShiftMonth, monthCount);
        // The next month slides in from the opposite edge.
        offset.set(monthCount * FADE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View role="group" aria-label="Month" style={styles.month}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((day, dayIndex) => (
            <Text
              key={dayIndex}
              variant="metadata"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(day, 'narrow')}
            </Text>
          ))}
        </View>
        <Animated.View style={slideStyle}>
          {/* Keyed by position, so that a month switch updates the cells and remounts none. */}
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((day, dayIndex) => (
                <DayCell
                  key={dayIndex}
                  day={day}
                  items={itemsByDay.get(day) ?? []}
                  isInMonth={getMonthStart(day) === grid.month}
                  dateContext={dateContext}
                  onPress={onPressDay}
                />
              ))}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  month: { paddingHorizontal: spacing.md, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
});
