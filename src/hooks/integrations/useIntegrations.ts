import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../offline/queryKeys';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';

const SYNCING_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 30_000;

export function getIntegrationsKey(projectId: string) {
  return queryKeys.projectResource(projectId, 'integrations');
}

/** The change feed reports states but not sync times, so a screen that shows those sets `isPolling`. */
export function useIntegrations(projectId: string, { isPolling = false } = {}) {
  const api = useApi();
  const query = useQuery({
    queryKey: getIntegrationsKey(projectId),
    queryFn: () => api.get('/projects/{id}/integrations', { path: { id: projectId } }),
    enabled: !useIsUnsynced(projectId),
    refetchOnMount: isPolling ? 'always' : true,
    refetchInterval: ({ state }) => {
      const isSyncing = state.data?.integrations.some((integration) => integration.isSyncing);
      return isPolling && (isSyncing ? SYNCING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
    },
  });
  return { ...useQueryState(query), overview: query.data };
}
