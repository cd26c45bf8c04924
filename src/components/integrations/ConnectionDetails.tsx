import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Integration } from '../../api/schema.gen';
import { useNow } from '../../hooks/dates/useNow';
import { useConnectProvider } from '../../hooks/integrations/useConnectProvider';
import { useIntegrationMutation } from '../../hooks/integrations/useIntegrationMutation';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useApi } from '../../hooks/useApi';
import { spacing } from '../../theme';
import { providerDetails } from '../../utils/integrations/providers';
import { describeProblem, describeStatus } from '../../utils/integrations/status';
import { confirmAction, Text, TextButton } from '../ui';

interface ConnectionDetailsProps {
  integration: Integration;
  /** Only its installer can reconnect an integration or choose its target. */
  isOwn: boolean;
  isAvailable: boolean;
}

export function ConnectionDetails({ integration, isOwn, isAvailable }: ConnectionDetailsProps) {
  const { id, projectId, kind, state, installedBy } = integration;
  const { name, targetKind } = providerDetails[kind];
  const api = useApi();
  const navigation = useNavigation();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { connectProvider, isConnecting } = useConnectProvider(projectId, kind);
  const sync = useIntegrationMutation(projectId, () =>
    api.post('/integrations/{id}/sync', { path: { id } }),
  );
  const disconnection = useIntegrationMutation(projectId, () =>
    api.delete('/integrations/{id}', { path: { id } }),
  );
  const problem = isAvailable
    ? describeProblem(integration)
    : 'Paused, because it’s no longer available on this server.';
  const isDisabled = !isOnline || !isAvailable;

  async function confirmDisconnection() {
    const isConfirmed = await confirmAction({
      title: isOwn ? `Disconnect ${name}?` : `Disconnect ${installedBy.displayName}’s ${name}?`,
      message: `Syncing stops. Nothing is deleted, here or in ${name}.`,
      confirmLabel: 'Disconnect',
      destructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {describeStatus(integration, nowMs)}
      </Text>
      {problem && (
        <Text variant="metadata" style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.actions}>
        {isOwn && state === 'error' && (
          <TextButton
            label="Reconnect"
            disabled={isDisabled}
            loading={isConnecting}
            onPress={connectProvider}
          />
        )}
        {state === 'connected' && (
          <TextButton
            label="Sync now"
            disabled={isDisabled || integration.isSyncing || sync.isPending}
            onPress={() => sync.mutate()}
          />
        )}
        {isOwn && state !== 'error' && (
          <TextButton
            label={`${state === 'connected' ? 'Change' : 'Choose'} ${targetKind}`}
            disabled={isDisabled}
            onPress={() =>
              navigation.navigate('IntegrationTarget', { projectId, integrationId: id })
            }
          />
        )}
        <TextButton
          label="Disconnect"
          color="textSecondary"
          disabled={!isOnline}
          loading={disconnection.isPending}
          onPress={confirmDisconnection}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
