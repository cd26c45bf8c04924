import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getFiltersOptions } from '../../offline/filterQueries';
import { filterMutations } from '../../offline/mutations/filters';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns the saved filters that apply to `projectId`, or all of them without it. */
export function useFilters(projectId?: string) {
  const query = useQuery(getFiltersOptions(useAccount()));
  const rows = usePendingRows(filterMutations, query.data);

  const filters = useMemo(
    () =>
      rows.filter(
        (filter) => !projectId || filter.projectId === null || filter.projectId === projectId,
      ),
    [rows, projectId],
  );

  return { ...useQueryState(query), filters };
}
