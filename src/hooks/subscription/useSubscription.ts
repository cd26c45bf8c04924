import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Subscription, SubscriptionPlan } from '../../api/schema.gen';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { useCurrentUser } from '../session/useCurrentUser';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useApi } from '../useApi';

/** A live message names this resource when the checkout's webhook arrives. */
const subscriptionKey = ['subscription'];

function useBilling() {
  const { createBilling, apiUrl } = useServices();
  return createBilling({ api: useApi(), apiUrl, email: useCurrentUser().email });
}

/** After a failed check, `subscription` is the last known one, or undefined if there never was one. */
export function useSubscription() {
  const billing = useBilling();
  const query = useQuery({
    queryKey: subscriptionKey,
    queryFn: () => billing.getEntitlement(),
    refetchOnMount: 'always',
  });

  return {
    subscription: query.data,
    hasCheckFailed: query.isError,
    checkSubscription: () => void query.refetch(),
  };
}

export function useSubscriptionActions() {
  const billing = useBilling();
  const queryClient = useQueryClient();
  const storeSubscription = (subscription: Subscription) =>
    queryClient.setQueryData(subscriptionKey, subscription);

  const purchase = useMutation({
    mutationFn: (plan: SubscriptionPlan) => billing.purchase(plan),
    onSuccess: storeSubscription,
    onError: showErrorSnackbar,
  });
  const restoration = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess(subscription) {
      storeSubscription(subscription);
      showSnackbar({
        message:
          subscription.entitlement === 'pro'
            ? 'Tercet Pro is active.'
            : 'No active purchase was found for this account.',
      });
    },
    onError: showErrorSnackbar,
  });

  return { purchase, restoration };
}
