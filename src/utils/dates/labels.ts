import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { DateContext, DateLocale } from './dateLocale';
import { countDaysBetween, parseDayKey, type DayKey } from './dayKeys';
import { getItemDate, getItemDays, type ScheduledItem } from './schedule';
import { getDayKey, getTimeOfDay, getValueDay, type Instant, type TimeOfDay } from './zonedTime';

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

interface DayFormat {
  weekday?: 'short' | 'long';
  month?: 'short' | 'long';
}

/** "16 Mar", "Tue 16 Mar" or "Wednesday 10 March". The year is added when it is not the current one. */
export function formatDay(
  day: DayKey,
  context: DateContext,
  { weekday, month = 'short' }: DayFormat = {},
): string {
  const monthPattern = month === 'long' ? 'MMMM' : 'MMM';
  const separator = context.isMonthFirst ? ', ' : ' ';
  const parts = [context.isMonthFirst ? `${monthPattern} d` : `d ${monthPattern}`];
  if (weekday) parts.unshift(weekday === 'long' ? 'EEEE' : 'EEE');
  if (day.slice(0, 4) !== context.today.slice(0, 4)) parts.push('yyyy');
  return format(parseDayKey(day), parts.join(separator));
}

/** "W", "Wed" or "Wednesday". */
export function formatWeekday(day: DayKey, width: 'narrow' | 'short' | 'long'): string {
  return format(parseDayKey(day), { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }[width]);
}

/** "March 2027" or "Mar 2027". */
export function formatMonth(day: DayKey, width: 'short' | 'long' = 'long'): string {
  return format(parseDayKey(day), width === 'long' ? 'MMMM yyyy' : 'MMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow", a weekday for the next five days, else "Tue 16 Mar". */
export function formatRelativeDay(day: DayKey, context: DateContext): string {
  const distance = countDaysBetween(context.today, day);
  if (distance > 1 && distance < 6) return formatWeekday(day, 'long');
  return ADJACENT_DAY_NAMES[distance] ?? formatDay(day, context, { weekday: 'short' });
}

/** Adapts a date label to the middle of a sentence: "Today, 16:00" becomes "today, 16:00". */
export function lowercaseAdjacentDayNames(label: string): string {
  const pattern = new RegExp(Object.values(ADJACENT_DAY_NAMES).join('|'), 'g');
  return label.replace(pattern, (dayName) => dayName.toLowerCase());
}

/** "8 – 14 March", or "29 Mar – 4 Apr" across months. */
export function formatDayRange(firstDay: DayKey, lastDay: DayKey, context: DateContext): string {
  if (firstDay.slice(0, 7) !== lastDay.slice(0, 7)) {
    return `${formatDay(firstDay, context)} – ${formatDay(lastDay, context)}`;
  }
  const firstDayNumber = parseDayKey(firstDay).getDate();
  return formatDay(lastDay, context, { month: 'long' }).replace(/\d+/, `${firstDayNumber} – $&`);
}

/** "17:00" or "5:00 PM". */
function formatTimeOfDay(time: TimeOfDay, locale: DateLocale): string {
  if (locale.uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: Instant, context: DateContext): string {
  return formatTimeOfDay(getTimeOfDay(instant, context.timeZone), context);
}

/** "Today, 16:00" or "Tue 16 Mar, 18:30". */
export function formatDateTime(instant: Instant, context: DateContext): string {
  const day = getDayKey(instant, context.timeZone);
  return `${formatRelativeDay(day, context)}, ${formatTime(instant, context)}`;
}

/** "09:12" for an instant of today, else as `formatDateTime`. */
export function formatTimestamp(instant: Instant, context: DateContext): string {
  const isToday = getDayKey(instant, context.timeZone) === context.today;
  return isToday ? formatTime(instant, context) : formatDateTime(instant, context);
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(instant: Instant, nowMs: number): string {
  const minutes = Math.floor((nowMs - new Date(instant).getTime()) / millisecondsInMinute);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / 60)} h ago`;
  const days = Math.floor(minutes / minutesInDay);
  return days === 1 ? '1 day ago' : `${days} days ago`;
}

/** Formats a `dueAt`, `startAt` or `endAt` value. */
function formatScheduleValue(value: string, allDay: boolean, context: DateContext): string {
  return allDay
    ? formatRelativeDay(getValueDay(value, true, context.timeZone), context)
    : formatDateTime(value, context);
}

/**
 * Formats an item's date or range, or returns null when it is undated.
 * `impliedDay` is left out of the label, for rows under a header that names it.
 */
export function formatSchedule(
  item: ScheduledItem,
  context: DateContext,
  impliedDay?: DayKey,
): string | null {
  const start = getItemDate(item);
  const days = getItemDays(item, context.timeZone);
  if (!start || !days) return null;

  const end = item.type === 'event' ? item.endAt : null;
  const startLabel = formatScheduleValue(start, item.allDay, context);
  if (end && days.firstDay !== days.lastDay) {
    return `${startLabel} – ${formatScheduleValue(end, item.allDay, context)}`;
  }

  const isDayImplied = days.firstDay === impliedDay;
  if (item.allDay) return end && isDayImplied ? 'All day' : startLabel;
  const timedLabel = isDayImplied ? formatTime(start, context) : startLabel;
  const hasLength = end && Date.parse(end) > Date.parse(start);
  return hasLength ? `${timedLabel} – ${formatTime(end, context)}` : timedLabel;
}
