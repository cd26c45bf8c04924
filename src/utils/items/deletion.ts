import type { ExternalRef, Item } from '../../api/schema.gen';
import { RESTORE_PERIOD_DAYS } from '../../config/items';
import { joinNames } from '../joinNames';

const CALENDAR_PROVIDER_NAMES: Record<string, string> = {
  google_calendar: 'Google Calendar',
  outlook_calendar: 'Outlook Calendar',
};

/** Names each external calendar that holds the item, as `Google Calendar “Work”`. */
export function listCalendarNames(externalRefs: ExternalRef[]): string[] {
  return externalRefs.flatMap(({ kind, name }) => {
    const providerName = CALENDAR_PROVIDER_NAMES[kind];
    return providerName ? [`${providerName} “${name}”`] : [];
  });
}

export function describeDeletion({ title, type, externalRefs }: Item): string {
  const restoreHint = `“${title}” stays in Recently deleted for ${RESTORE_PERIOD_DAYS} days, with its comments and files.`;
  const calendarNames = type === 'event' ? listCalendarNames(externalRefs) : [];
  if (calendarNames.length === 0) return restoreHint;
  return `${restoreHint} It will also be deleted from ${joinNames(calendarNames)}. Attendees may get a cancellation.`;
}
