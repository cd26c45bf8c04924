import { View } from 'react-native';

import type { Item, ItemType } from '../../api/schema.gen';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  useTheme,
  type ColorName,
} from '../../theme';
import { formatDay, getItemDays, type DateContext, type DayKey } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Text, Touchable } from '../ui';

const MAX_DOT_COUNT = 3;
const DOT_COLORS: Record<ItemType, ColorName> = { event: 'event', task: 'warning', note: 'note' };

interface DayCellProps {
  day: DayKey;
  items: Item[];
  isInMonth: boolean;
  dateContext: DateContext;
  onPress: (day: DayKey) => void;
}

/** "2 events, 1 task", or "nothing planned". */
function describeItems(items: Item[]): string {
  const counts = Object.keys(DOT_COLORS).flatMap((type) => {
    const count = items.filter((item) => item.type === type).length;
    return count > 0 ? [formatCount(count, type)] : [];
  });
  return counts.join(', ') || 'nothing planned';
}

/** Marks single-day items with dots, and events of several days with a bar that joins the cells. */
export function DayCell({ day, items, isInMonth, dateContext, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isToday = day === dateContext.today;
  const ranges = items.map((item) => getItemDays(item, dateContext.timeZone));
  const startsEarlier = ranges.some((range) => range && range.firstDay < day);
  const endsLater = ranges.some((range) => range && range.lastDay > day);
  const singleDayItems = items.filter(
    (_, index) => ranges[index]?.firstDay === ranges[index]?.lastDay,
  );
  const dateLabel = formatDay(day, dateContext, { weekday: 'long', month: 'long' });
  const numberColor = isInMonth ? 'text' : 'textSecondary';

  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${dateLabel}, ${describeItems(items)}`}
      accessibilityHint="Shows the day and adds an event"
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant={isInMonth ? 'body' : 'metadata'}
          color={isToday ? 'chrome' : numberColor}
          weight={isToday ? 'bold' : 'regular'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      {(startsEarlier || endsLater) && (
        <View
          style={[styles.bar, !startsEarlier && styles.barStart, !endsLater && styles.barEnd]}
        />
      )}
      <View style={styles.dots}>
        {singleDayItems.slice(0, MAX_DOT_COUNT).map(({ id, type }) => (
          <View key={id} style={[styles.dot, { backgroundColor: colors[DOT_COLORS[type]] }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, height: 46, alignItems: 'center', gap: 2 },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.success },
  dots: { height: 5, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.round },
  bar: { alignSelf: 'stretch', height: 3, backgroundColor: colors.event },
  barStart: { marginLeft: 10, borderTopLeftRadius: 2, borderBottomLeftRadius: 2 },
  barEnd: { marginRight: 10, borderTopRightRadius: 2, borderBottomRightRadius: 2 },
}));
