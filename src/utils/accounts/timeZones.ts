import { getCalendars } from 'expo-localization';

import timeZoneNames from '../../config/timeZones.json';
import { normalizeSearchText } from '../search/searchText';

/** False for an offset such as "GMT+02:00", and for a zone that is newer than the bundled data. */
export function isKnownTimeZone(timeZone: string | null): timeZone is string {
  if (!timeZone) return false;
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function getDeviceTimeZone(): string | undefined {
  const [{ timeZone }] = getCalendars();
  return isKnownTimeZone(timeZone) ? timeZone : undefined;
}

/** "America/Argentina/Buenos_Aires" has the city "Buenos Aires" and the region "America, Argentina". */
export function describeTimeZone(timeZone: string): { city: string; region: string } {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  return { city: parts.at(-1) ?? timeZone, region: parts.slice(0, -1).join(', ') };
}

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[_/]/g, ' ');
}

/** Lists the zones whose name contains `query`, with `preferredZones` first. */
export function searchTimeZones(query: string, preferredZones: readonly string[]): string[] {
  const normalizedQuery = normalizeName(query.trim());
  return [...new Set([...preferredZones, ...timeZoneNames])].filter((timeZone) =>
    normalizeName(timeZone).includes(normalizedQuery),
  );
}
