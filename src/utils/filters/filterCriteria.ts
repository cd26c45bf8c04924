import type { Filter, Tag } from '../../api/schema.gen';
import type { ItemFilter } from '../../offline/items/itemFilter';
import { normalizeTagName } from '../tags/normalizeTagName';

export type FilterRules = Pick<
  Filter,
  'types' | 'statuses' | 'tagIds' | 'tagNames' | 'assignedToMe'
>;

/** Returns the IDs among `tags` that the filter selects. Across projects, tags match by name. */
function resolveTagIds({ tagIds, tagNames }: FilterRules, tags: Tag[]): string[] {
  const names = new Set(tagNames.map(normalizeTagName));
  const matchingIds = tags
    .filter((tag) => tagIds.includes(tag.id) || names.has(normalizeTagName(tag.name)))
    .map((tag) => tag.id);
  // An empty list would select everything; the IDs of absent tags select nothing.
  return matchingIds.length > 0 ? matchingIds : tagIds;
}

/** Converts a saved filter to list criteria for the project or projects that own `tags`. */
export function createFilterCriteria(rules: FilterRules, userId: string, tags: Tag[]): ItemFilter {
  return {
    ...(rules.types.length > 0 && { type: rules.types }),
    ...(rules.statuses.length > 0 && { status: rules.statuses }),
    ...(rules.tagIds.length > 0 && { tagId: resolveTagIds(rules, tags) }),
    ...(rules.assignedToMe && { assigneeId: userId }),
  };
}

/** True when every tag of the filter was deleted, so that it matches nothing. */
export function hasLostAllTags({ tagIds, tagNames }: FilterRules): boolean {
  return tagIds.length > 0 && tagNames.length === 0;
}
