import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { ProviderCard } from '../../components/integrations/ProviderCard';
import { ReconnectBanner } from '../../components/integrations/ReconnectBanner';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  FormScroll,
  Header,
  PullToRefresh,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import { useIntegrations } from '../../hooks/integrations/useIntegrations';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useIsUnsynced } from '../../hooks/sync/useIsUnsynced';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { providerDetails } from '../../utils/integrations/providers';

export function IntegrationsScreen({ route }: ScreenProps<'Integrations'>) {
  const { projectId } = route.params;
  const isOnline = useIsOnline();

  return (
    <Screen>
      <Header title="Integrations" />
      {isOnline ? (
        <ReconnectBanner projectId={projectId} />
      ) : (
        <Banner icon="cloud-offline-outline" message="You’re offline. Changes need a connection." />
      )}
      <ProviderList projectId={projectId} />
    </Screen>
  );
}

function ProviderList({ projectId }: { projectId: string }) {
  const { overview, error, refreshData } = useIntegrations(projectId, { isPolling: true });
  const isUnsynced = useIsUnsynced(projectId);

  if (isUnsynced) {
    return (
      <EmptyState
        drawing="offline"
        title="This project hasn’t synced yet"
        message="You can connect it once you’re back online."
      />
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
  if (!overview) {
    return (
      <Skeleton style={[styles.cards, styles.skeleton]}>
        {Object.keys(providerDetails).map((kind) => (
          <Card key={kind} style={styles.skeletonCard}>
            <SkeletonBlock width="50%" height={20} />
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="25%" />
          </Card>
        ))}
      </Skeleton>
    );
  }

  return (
    <FormScroll
      contentContainerStyle={styles.cards}
      refreshControl={<PullToRefresh onRefresh={refreshData} />}
    >
      {overview.providers.map((provider) => (
        <ProviderCard
          key={provider.kind}
          projectId={projectId}
          provider={provider}
          integrations={overview.integrations.filter(({ kind }) => kind === provider.kind)}
          hasEntitlement={overview.hasEntitlement}
        />
      ))}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  skeletonCard: { gap: spacing.lg },
  skeleton: { padding: spacing.gutter },
});
