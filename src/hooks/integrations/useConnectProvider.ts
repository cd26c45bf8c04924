import { useNavigation } from '@react-navigation/native';

import type { IntegrationProvider } from '../../api/schema.gen';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { providerDetails } from '../../utils/integrations/providers';
import { useApi } from '../useApi';
import { useIntegrationMutation } from './useIntegrationMutation';

/** Connects or reconnects a provider in the system browser, then asks for a target if none is set. */
export function useConnectProvider(projectId: string, kind: IntegrationProvider) {
  const api = useApi();
  const navigation = useNavigation();
  const { systemBrowser } = useServices();
  const { name } = providerDetails[kind];

  const authorization = useIntegrationMutation(projectId, async () => {
    const path = { id: projectId };
    const returnUrl = systemBrowser.oauthReturnUrl;
    const { url } = await api.post('/projects/{id}/integration-authorizations', {
      path,
      body: { kind, returnUrl },
    });
    const resultUrl = await systemBrowser.openSession(url, returnUrl);
    if (resultUrl === null) return undefined;

    const { searchParams } = new URL(resultUrl);
    const state = searchParams.get('state');
    const grant = searchParams.get('grant');
    if (!state || !grant) {
      showSnackbar({ message: `${name} wasn’t connected. Try again and allow access.` });
      return undefined;
    }
    return api.post('/projects/{id}/integration-authorizations/complete', {
      path,
      body: { state, grant },
    });
  });

  // The overview's refetch can unmount the caller, and `mutate` would then skip its callbacks.
  async function connectProvider() {
    if (authorization.isPending) return;
    // The mutation shows its own failure.
    const integration = await authorization.mutateAsync().catch(() => undefined);
    if (integration?.state === 'needs_target') {
      navigation.navigate('IntegrationTarget', { projectId, integrationId: integration.id });
    } else if (integration) {
      showSnackbar({ message: `${name} is syncing again.` });
    }
  }

  return { connectProvider, isConnecting: authorization.isPending };
}
