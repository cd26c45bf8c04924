import type { Filter, Tag } from '../../api/schema.gen';
import type { ItemFilter } from '../../offline/items/itemFilter';
import { createFilterCriteria } from './filterCriteria';

/** A built-in or saved filter, as the chip bar offers it. */
export interface FilterChip {
  id: string;
  name: string;
  criteria: ItemFilter;
}

/** Returns a project's chips. The first one is selected initially. */
export function listFilterChips(
  savedFilters: Filter[],
  userId: string,
  tags: Tag[],
): [FilterChip, ...FilterChip[]] {
  return [
    { id: 'open', name: 'Open', criteria: { state: 'open' } },
    { id: 'mine', name: 'Mine', criteria: { state: 'open', assigneeId: userId } },
    ...savedFilters.map((filter) => ({
      id: filter.id,
      name: filter.name,
      criteria: createFilterCriteria(filter, userId, tags),
    })),
    { id: 'tasks', name: 'Tasks', criteria: { type: ['task'] } },
    { id: 'events', name: 'Events', criteria: { type: ['event'] } },
    { id: 'notes', name: 'Notes', criteria: { type: ['note'] } },
    { id: 'done', name: 'Done', criteria: { state: 'done' } },
    { id: 'all', name: 'All', criteria: {} },
  ];
}
