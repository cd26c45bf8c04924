import type { ExternalRef } from '../../api/schema.gen';
import { providerDetails } from '../integrations/providers';

export function findProvider(kind: string | undefined) {
  return Object.entries(providerDetails).find(([provider]) => provider === kind)?.[1];
}

/** Names each external calendar that holds the item, as `Google Calendar “Work”`. */
export function listCalendarNames(externalRefs: ExternalRef[]): string[] {
  return externalRefs.flatMap(({ kind, name }) => {
    const provider = findProvider(kind);
    return provider?.targetKind === 'calendar' ? [`${provider.name} “${name}”`] : [];
  });
}
