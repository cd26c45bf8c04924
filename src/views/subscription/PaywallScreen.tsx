import { PlanSummary } from '../../components/subscription/PlanSummary';
import { ProBenefits } from '../../components/subscription/ProBenefits';
import { PurchaseControls } from '../../components/subscription/PurchaseControls';
import { PurchaseTerms } from '../../components/subscription/PurchaseTerms';
import { Banner, ErrorState, FormScroll, Header, Screen, SkeletonRows } from '../../components/ui';
import { useSubscription } from '../../hooks/subscription/useSubscription';

export function PaywallScreen() {
  return (
    <Screen>
      <Header title="Subscription" />
      <PaywallContent />
    </Screen>
  );
}

function PaywallContent() {
  const { subscription, hasCheckFailed, checkSubscription } = useSubscription();

  if (!subscription && !hasCheckFailed) return <SkeletonRows rowCount={4} />;
  if (!subscription) {
    return (
      <ErrorState
        title="Couldn’t check your subscription"
        message="Check your connection and try again."
        onRetry={checkSubscription}
      />
    );
  }

  return (
    <>
      {hasCheckFailed && (
        <Banner
          icon="alert-circle-outline"
          message="Couldn’t check your subscription. This is your last known plan."
          action={{ label: 'Retry', onPress: checkSubscription }}
        />
      )}
      <FormScroll>
        <PlanSummary subscription={subscription} />
        <ProBenefits />
        {subscription.entitlement !== 'pro' && (
          <PurchaseTerms canPurchase={subscription.canPurchase} />
        )}
      </FormScroll>
      <PurchaseControls subscription={subscription} />
    </>
  );
}
