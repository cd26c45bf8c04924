import { View } from 'react-native';

import type { Integration, IntegrationProviderStatus } from '../../api/schema.gen';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { createThemedStyles, spacing } from '../../theme';
import { providerDetails } from '../../utils/integrations/providers';
import { getStatusBadge } from '../../utils/integrations/status';
import { Badge, Card, Icon, Text } from '../ui';
import { ConnectionDetails } from './ConnectionDetails';
import { ProviderOffer } from './ProviderOffer';

interface ProviderCardProps {
  projectId: string;
  provider: IntegrationProviderStatus;
  /** This provider's integrations: the user's own, and other members' for the owner. */
  integrations: Integration[];
  hasEntitlement: boolean;
}

export function ProviderCard({
  projectId,
  provider,
  integrations,
  hasEntitlement,
}: ProviderCardProps) {
  const styles = useStyles();
  const user = useCurrentUser();
  const { name, icon } = providerDetails[provider.kind];
  const own = integrations.find(({ installedBy }) => installedBy.id === user.id);
  const others = integrations.filter((integration) => integration !== own);
  const unconnectedLabel = provider.isAvailable ? 'Not connected' : 'Unavailable';

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} color="text" />
        <Text role="heading" weight="semiBold" style={styles.name}>
          {name}
        </Text>
        <Badge
          {...(own && provider.isAvailable ? getStatusBadge(own) : { label: unconnectedLabel })}
        />
      </View>
      {own ? (
        <ConnectionDetails integration={own} isOwn isAvailable={provider.isAvailable} />
      ) : (
        <ProviderOffer projectId={projectId} provider={provider} hasEntitlement={hasEntitlement} />
      )}
      {others.map((integration) => (
        <View key={integration.id} style={styles.member}>
          <View style={styles.heading}>
            <Text variant="secondary" weight="semiBold" style={styles.name}>
              {integration.installedBy.displayName}
            </Text>
            <Badge {...getStatusBadge(integration)} />
          </View>
          <ConnectionDetails
            integration={integration}
            isOwn={false}
            isAvailable={provider.isAvailable}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  member: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
