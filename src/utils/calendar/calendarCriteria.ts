import type { ItemFilter } from '../../offline/items/itemFilter';
import type { DayRange } from '../dates';

/** Narrows the selected chip to a range of days. A chip that names types overrides `showsTasks`. */
export function createCalendarCriteria(
  { state, ...criteria }: ItemFilter,
  { firstDay, lastDay }: DayRange,
  showsTasks: boolean,
): ItemFilter {
  return {
    ...criteria,
    // `state: 'open'` excludes ended events, which a calendar keeps.
    ...(state === 'open' && { status: ['open', 'unread'] }),
    ...(state === 'done' && { state }),
    type: criteria.type ?? (showsTasks ? ['event', 'task'] : ['event']),
    from: firstDay,
    to: lastDay,
  };
}
