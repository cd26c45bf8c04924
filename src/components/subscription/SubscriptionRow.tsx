import { useNavigation } from '@react-navigation/native';

import { useSubscription } from '../../hooks/subscription/useSubscription';
import { ListRow } from '../ui';

const entitlementLabels = { free: 'Free', pro: 'Pro' };

export function SubscriptionRow() {
  const navigation = useNavigation();
  const { subscription } = useSubscription();

  return (
    <ListRow
      icon="star-outline"
      title="Subscription"
      value={subscription && entitlementLabels[subscription.entitlement]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
