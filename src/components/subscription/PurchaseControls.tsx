import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Subscription, SubscriptionPlan } from '../../api/schema.gen';
import { useSubscriptionActions } from '../../hooks/subscription/useSubscription';
import { spacing } from '../../theme';
import { Button, Chip, FooterBar, Text } from '../ui';

const plans: { value: SubscriptionPlan; label: string }[] = [
  { value: 'yearly', label: 'Yearly' },
  { value: 'monthly', label: 'Monthly' },
];

export function PurchaseControls({ subscription }: { subscription: Subscription }) {
  const { purchase } = useSubscriptionActions();
  const [plan, setPlan] = useState<SubscriptionPlan>('yearly');
  const { entitlement, expiresAt, canPurchase } = subscription;
  const startPurchase = () => purchase.mutate(plan);

  if (entitlement === 'pro') {
    return (
      canPurchase && (
        <FooterBar>
          <Button
            label="Manage subscription"
            variant="secondary"
            loading={purchase.isPending}
            onPress={startPurchase}
          />
        </FooterBar>
      )
    );
  }

  return (
    <FooterBar>
      {canPurchase ? (
        <View role="radiogroup" aria-label="Billing period" style={styles.plans}>
          {plans.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={plan === value}
              onPress={() => setPlan(value)}
            />
          ))}
        </View>
      ) : (
        <Text variant="metadata" color="textSecondary" align="center">
          Purchases aren’t available on this server. Ask whoever runs it to turn on Pro for you.
        </Text>
      )}
      <Button
        label={expiresAt ? 'Renew Pro' : 'Upgrade to Pro'}
        disabled={!canPurchase}
        loading={purchase.isPending}
        onPress={startPurchase}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  plans: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
