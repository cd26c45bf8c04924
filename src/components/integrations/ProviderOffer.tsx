import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { IntegrationProviderStatus } from '../../api/schema.gen';
import { useConnectProvider } from '../../hooks/integrations/useConnectProvider';
import { useSubscription } from '../../hooks/subscription/useSubscription';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme';
import { providerDetails } from '../../utils/integrations/providers';
import { Text, TextButton } from '../ui';

interface ProviderOfferProps {
  projectId: string;
  provider: IntegrationProviderStatus;
  hasEntitlement: boolean;
}

function explainRestriction({
  kind,
  isAvailable,
  isPermitted,
}: IntegrationProviderStatus): string | undefined {
  if (!isAvailable) return 'Not available on this server. Whoever runs it can turn this on.';
  if (!isPermitted)
    return `Only the project owner can allow you to connect ${providerDetails[kind].name}.`;
  return undefined;
}

/** The body of the card of a provider that the user has not connected. */
export function ProviderOffer({ projectId, provider, hasEntitlement }: ProviderOfferProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { subscription } = useSubscription();
  const { connectProvider, isConnecting } = useConnectProvider(projectId, provider.kind);
  const { name, purpose } = providerDetails[provider.kind];
  const restriction = explainRestriction(provider);
  // A purchase shows in the subscription before the overview is fetched again.
  const needsPro = !restriction && !hasEntitlement && subscription?.entitlement !== 'pro';
  const label = needsPro ? 'Upgrade to connect' : 'Connect';

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {purpose}
      </Text>
      {restriction && (
        <Text variant="metadata" style={styles.restriction}>
          {restriction}
        </Text>
      )}
      <TextButton
        label={label}
        aria-label={`${label} ${name}`}
        accessibilityHint={restriction}
        icon={restriction ? 'lock-closed-outline' : undefined}
        disabled={!!restriction || !isOnline}
        loading={isConnecting}
        style={styles.button}
        onPress={needsPro ? () => navigation.navigate('Paywall') : connectProvider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  restriction: { marginTop: spacing.sm },
  button: { alignSelf: 'flex-start' },
});
