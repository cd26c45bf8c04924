import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createDateLocale, type DateContext } from '../../utils/dates';
import { useCurrentUser } from '../session/useCurrentUser';
import { useToday } from './useToday';

/** Returns what date labels need. The object is stable until the user's midnight or a zone change. */
export function useDateContext(): DateContext {
  const { timeZone } = useCurrentUser();
  const today = useToday(timeZone);

  return useMemo(() => {
    const [{ regionCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return { ...createDateLocale({ regionCode, uses24hourClock, firstWeekday }), timeZone, today };
  }, [timeZone, today]);
}
