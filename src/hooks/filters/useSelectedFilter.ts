import { useMemo } from 'react';

import { selectProjectFilter, useSelectedFilterIds } from '../../stores/selectedFilters';
import { listFilterChips } from '../../utils/filters/filterChips';
import { useTags } from '../tags/useTags';
import { useAccount } from '../useAccount';
import { useFilters } from './useFilters';

/** Returns a project's chips and the selected one, which is Open once a saved filter is gone. */
export function useSelectedFilter(projectId: string) {
  const { userId } = useAccount();
  const { filters } = useFilters(projectId);
  const { tags } = useTags(projectId);
  const selectedId = useSelectedFilterIds((ids) => ids[projectId]);
  const chips = useMemo(() => listFilterChips(filters, userId, tags), [filters, userId, tags]);

  return {
    chips,
    filter: chips.find(({ id }) => id === selectedId) ?? chips[0],
    selectFilter: (filterId: string) => selectProjectFilter(projectId, filterId),
  };
}
