import { TZDate } from '@date-fns/tz';
import { addDays, format, parse } from 'date-fns';

/** Returns the all-day value of the day that is `dayOffset` days from today in `timeZone`. */
export function getAllDayValue(timeZone: string, dayOffset: number): string {
  return `${format(addDays(TZDate.tz(timeZone), dayOffset), 'yyyy-MM-dd')}T00:00:00Z`;
}

/** Returns the instant of `time` (HH:mm) on the day `dayOffset` days from today in `timeZone`. */
export function getTimedValue(timeZone: string, dayOffset: number, time: string): string {
  const localTime = parse(time, 'HH:mm', addDays(TZDate.tz(timeZone), dayOffset));
  return new Date(localTime.getTime()).toISOString();
}
