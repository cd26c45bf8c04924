import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getFiltersOptions } from '../../offline/filterQueries';
import { filterMutations } from '../../offline/mutations/filters';
import { useProjects } from '../projects/useProjects';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns the saved filters that apply to `projectId`, or all of them without it. */
export function useFilters(projectId?: string) {
  const query = useQuery(getFiltersOptions(useAccount()));
  const rows = usePendingRows(filterMutations, query.data);
  const { projects } = useProjects();

  const filters = useMemo(
    () =>
      rows.filter((filter) => {
        if (filter.projectId === null) return true;
        if (projectId) return filter.projectId === projectId;
        // The cached list can outlive the user's access to a project.
        return projects.some(({ id }) => id === filter.projectId);
      }),
    [rows, projects, projectId],
  );

  return { ...useQueryState(query), filters };
}
