import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

/** About 23 days. No zone changes its offset and changes it back within this time. */
const MAX_SPAN_MINUTES = 2 ** 15;

const offsetsByZone = new Map<string, Map<number, number>>();

function getMemoizedOffset(epochMinute: number, timeZone: string): number {
  let offsetsByMinute = offsetsByZone.get(timeZone);
  if (!offsetsByMinute) {
    offsetsByMinute = new Map();
    offsetsByZone.set(timeZone, offsetsByMinute);
  }
  let offset = offsetsByMinute.get(epochMinute);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(epochMinute * millisecondsInMinute));
    offsetsByMinute.set(epochMinute, offset);
  }
  return offset;
}

/**
 * Returns the zone's UTC offset at `timeMs`. `tzOffset` calls the Intl polyfill, which is too slow
 * per item, so it is asked only about the ends of a span that is halved until it has no transition.
 */
export function getOffsetMinutes(timeMs: number, timeZone: string): number {
  const epochMinute = Math.floor(timeMs / millisecondsInMinute);
  for (let span = MAX_SPAN_MINUTES; span > 1; span /= 2) {
    const startMinute = Math.floor(epochMinute / span) * span;
    const offset = getMemoizedOffset(startMinute, timeZone);
    if (offset === getMemoizedOffset(startMinute + span, timeZone)) return offset;
  }
  return getMemoizedOffset(epochMinute, timeZone);
}
