import type { RemovalPreview } from '../../api/schema.gen';
import { formatCount } from '../text';

/** Lists what removing a member changes, leaving out whatever they have none of. */
export function listRemovalEffects(preview: RemovalPreview): string[] {
  const effects = [
    { count: preview.assignedItemCount, noun: 'Tak', outcome: 'will be unassigned' },
    { count: preview.reminderCount, noun: 'reminder', outcome: 'will be deleted' },
    { count: preview.personalFilterCount, noun: 'personal filter', outcome: 'will be deleted' },
    { count: preview.integrationCount, noun: 'integration', outcome: 'will be disconnected' },
    { count: preview.ownedNoteCount, noun: 'quick note', outcome: 'will get a new owner' },
  ];

  return effects
    .filter(({ count }) => count > 0)
    .map(({ count, noun, outcome }) => `${formatCount(count, noun)} ${outcome}`);
}
