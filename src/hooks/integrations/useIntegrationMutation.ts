import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { getIntegrationsKey } from './useIntegrations';

/** An online-only change that shows its failure, and stays pending until the overview is current. */
export function useIntegrationMutation<Variables = void, Result = unknown>(
  projectId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onError: showErrorSnackbar,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getIntegrationsKey(projectId) }),
  });
}
