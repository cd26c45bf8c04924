import type { DayKey, WeekdayIndex } from './dayKeys';

export interface DateLocale {
  uses24HourClock: boolean;
  isMonthFirst: boolean;
  firstWeekday: WeekdayIndex;
}

/** Everything that a date label depends on. It changes at the user's midnight. */
export interface DateContext extends DateLocale {
  timeZone: string;
  today: DayKey;
}

interface DeviceDateSettings {
  regionCode: string | null;
  uses24hourClock: boolean | null;
  /** 1 is Sunday, as in expo-localization. */
  firstWeekday: number | null;
}

// Regions that write the month before the day. Only English Intl data is bundled, so Intl cannot tell.
const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT']);

export function createDateLocale(settings: DeviceDateSettings): DateLocale {
  const isUnitedStates = settings.regionCode === 'US';
  const firstWeekday = settings.firstWeekday ?? (isUnitedStates ? 1 : 2);
  return {
    uses24HourClock: settings.uses24hourClock ?? !isUnitedStates,
    isMonthFirst: MONTH_FIRST_REGIONS.has(settings.regionCode ?? ''),
    firstWeekday: (firstWeekday - 1) as WeekdayIndex,
  };
}
