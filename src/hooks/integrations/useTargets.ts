import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type {
  ConfigureIntegrationRequest,
  Integration,
  IntegrationTargetList,
} from '../../api/schema.gen';
import { useApi } from '../useApi';
import { useQueryState } from '../useQueryState';
import { useIntegrationMutation } from './useIntegrationMutation';

/** Lists the account's calendars or channels, or its folders inside `parentId`, and creates them. */
export function useTargets({ id }: Integration, parentId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['integrationTargets', id, parentId];
  const query = useQuery({
    queryKey,
    queryFn: () => api.get('/integrations/{id}/targets', { path: { id }, query: { parentId } }),
    gcTime: 0,
    meta: { persist: false },
  });
  const creation = useMutation({
    mutationFn: (name: string) =>
      api.post('/integrations/{id}/targets', { path: { id }, body: { name, parentId } }),
    onSuccess: (created) =>
      queryClient.setQueryData<IntegrationTargetList>(queryKey, (list) => ({
        data: [created, ...(list?.data ?? [])],
      })),
  });

  return { ...useQueryState(query), targets: query.data?.data ?? [], creation };
}

/** Saves the chosen target, and leaves the picker. */
export function useChooseTarget({ id, projectId }: Integration) {
  const api = useApi();
  const navigation = useNavigation();
  const configuration = useIntegrationMutation(projectId, (body: ConfigureIntegrationRequest) =>
    api.put('/integrations/{id}/target', { path: { id }, body }),
  );

  return {
    chooseTarget: (body: ConfigureIntegrationRequest) =>
      configuration.mutate(body, { onSuccess: () => navigation.goBack() }),
    isChoosing: configuration.isPending,
  };
}
