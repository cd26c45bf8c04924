import type { Filter } from '../../api/schema.gen';
import { filterMutations, type FilterFields } from '../../offline/mutations/filters';
import { useAccount } from '../useAccount';
import { useFilters } from './useFilters';

export function useFilterMutations() {
  const { queue, createId } = useAccount();
  const { filters } = useFilters();

  function enqueueUpdate({ id, projectId, name }: Filter, patch: Partial<FilterFields>) {
    return queue.enqueue(filterMutations.update, { id, projectId, name, patch });
  }

  /** Also queued when another filter becomes the default, so that two never show as such. */
  async function clearDefaultFilter(): Promise<void> {
    const defaults = filters.filter(({ isDefault }) => isDefault);
    await Promise.all(defaults.map((filter) => enqueueUpdate(filter, { isDefault: false })));
  }

  async function createFilter(projectId: string | null, fields: FilterFields): Promise<string> {
    const id = createId();
    if (fields.isDefault) await clearDefaultFilter();
    await queue.enqueue(filterMutations.create, { id, projectId, ...fields });
    return id;
  }

  /** Queues nothing for an empty `changes`. */
  async function updateFilter(filter: Filter, changes: Partial<FilterFields>): Promise<void> {
    if (changes.isDefault) await clearDefaultFilter();
    if (Object.keys(changes).length > 0) await enqueueUpdate(filter, changes);
  }

  async function deleteFilter({ id, projectId, name }: Filter): Promise<void> {
    await queue.enqueue(filterMutations.remove, { id, projectId, name });
  }

  return { createFilter, updateFilter, deleteFilter, clearDefaultFilter };
}
