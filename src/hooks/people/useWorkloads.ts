import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import { queryKeys } from '../../offline/queryKeys';
import type { DayKey } from '../../utils/dates';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns each member's assigned item counts, and their seven days from `weekStart`. */
export function useWorkloads(projectId: string, weekStart: DayKey) {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.itemSummary(projectId, 'workloads', weekStart),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/projects/{id}/workloads', {
          path: { id: projectId },
          query: { weekStart, cursor },
        }),
      ),
    enabled: !useIsUnsynced(projectId),
    // The totals are the same for every week, so they stay on screen while another one loads.
    placeholderData: keepPreviousData,
  });

  return {
    ...useQueryState(query),
    workloadsByUserId: new Map(query.data?.map((workload) => [workload.userId, workload])),
  };
}
