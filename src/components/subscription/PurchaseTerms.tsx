import { View } from 'react-native';

import { useSubscriptionActions } from '../../hooks/subscription/useSubscription';
import { Text, TextButton } from '../ui';

export function PurchaseTerms({ canPurchase }: { canPurchase: boolean }) {
  const { restoration } = useSubscriptionActions();

  return (
    <View>
      <Text variant="metadata" color="textSecondary" align="center">
        {canPurchase && 'You’ll see the price before you pay. '}
        Projects, people, Taks and quick notes are always free.
      </Text>
      <TextButton
        label="Restore purchase"
        loading={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
    </View>
  );
}
