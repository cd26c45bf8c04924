import type { Integration } from '../../api/schema.gen';
import { useConnectProvider } from '../../hooks/integrations/useConnectProvider';
import { useIntegrations } from '../../hooks/integrations/useIntegrations';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { providerDetails } from '../../utils/integrations/providers';
import { Banner } from '../ui';

/** Shown to an integration's installer, since nobody else can sign in to its account. */
export function ReconnectBanner({ projectId }: { projectId: string }) {
  const { overview } = useIntegrations(projectId);
  const user = useCurrentUser();
  const revoked = overview?.integrations.find(
    ({ state, installedBy }) => state === 'error' && installedBy.id === user.id,
  );

  return revoked ? <RevokedBanner integration={revoked} /> : null;
}

function RevokedBanner({ integration: { projectId, kind } }: { integration: Integration }) {
  const { connectProvider, isConnecting } = useConnectProvider(projectId, kind);

  return (
    <Banner
      color="danger"
      icon="warning"
      message={`${providerDetails[kind].name} stopped syncing.`}
      action={{ label: isConnecting ? 'Reconnecting…' : 'Reconnect', onPress: connectProvider }}
    />
  );
}
