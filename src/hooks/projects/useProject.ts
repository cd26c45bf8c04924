import { useQuery } from '@tanstack/react-query';

import { projectMutations } from '../../offline/mutations/projects';
import { getProjectsOptions } from '../../offline/projectQueries';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Without a project, and neither loading nor failed, the user has no access to it. */
export function useProject(projectId: string) {
  const query = useQuery({ ...getProjectsOptions(useAccount()), refetchOnMount: false });
  const queryState = useQueryState(query);
  const projects = usePendingRows(projectMutations, query.data, { id: projectId });
  const project = projects.find(({ id }) => id === projectId);
  return {
    ...queryState,
    project,
    // A project that was just joined is missing until the running refetch returns.
    isLoading: !project && query.isFetching && !query.isFetchedAfterMount,
    error: project ? null : queryState.error,
  };
}
