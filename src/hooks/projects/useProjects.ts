import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { adjustProjectCounts } from '../../offline/items/projectCounts';
import { projectMutations } from '../../offline/mutations/projects';
import { getProjectsOptions } from '../../offline/projectQueries';
import { useLocalItems } from '../items/useLocalItems';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';
import { useViewer } from '../useViewer';

/** Returns the user's projects, newest first, with counts that include the queued item changes. */
export function useProjects() {
  const query = useQuery(getProjectsOptions(useAccount()));
  const queryState = useQueryState(query);
  const rows = usePendingRows(projectMutations, query.data);
  const { pendingById } = useLocalItems();
  const viewer = useViewer();

  const projects = useMemo(() => {
    const pendingItems = [...pendingById.values()];
    return rows
      .map((row) =>
        pendingItems.reduce(
          (project, { cached, local }) => adjustProjectCounts(project, cached, local, viewer),
          row,
        ),
      )
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }, [rows, pendingById, viewer]);

  const hasProjects = projects.length > 0;
  return {
    ...queryState,
    projects,
    isLoading: queryState.isLoading && !hasProjects,
    error: hasProjects ? null : queryState.error,
  };
}
