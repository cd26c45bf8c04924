import type { Item } from '../../api/schema.gen';
import { RESTORE_PERIOD_DAYS } from '../../config/items';
import { joinNames } from '../joinNames';
import { listCalendarNames } from './externalRefs';

export function describeDeletion({ title, type, externalRefs }: Item): string {
  const restoreHint = `“${title}” stays in Recently deleted for ${RESTORE_PERIOD_DAYS} days, with its comments and files.`;
  const calendarNames = type === 'event' ? listCalendarNames(externalRefs) : [];
  if (calendarNames.length === 0) return restoreHint;
  return `${restoreHint} It will also be deleted from ${joinNames(calendarNames)}. Attendees may get a cancellation.`;
}
