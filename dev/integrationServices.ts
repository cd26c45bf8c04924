import { addMonths } from 'date-fns';

import type {
  Billing,
  BillingAccount,
  IntegrationServices,
} from '../src/services/integrationServices';

const monthCountByPlan = { monthly: 1, yearly: 12 };

/** Toggles the entitlement through the dev server, without a checkout. */
function createFakeBilling({ api, apiUrl, email }: BillingAccount): Billing {
  const getEntitlement = async () => ({ ...(await api.get('/subscription')), canPurchase: true });

  return {
    getEntitlement,
    async purchase(plan) {
      const { entitlement } = await getEntitlement();
      await fetch(`${apiUrl}/dev/api/subscription`, {
        method: 'POST',
        body: JSON.stringify({
          email,
          entitlement: entitlement === 'pro' ? 'free' : 'pro',
          expiresAt: addMonths(new Date(), monthCountByPlan[plan]),
        }),
      });
      return getEntitlement();
    },
    restore: getEntitlement,
  };
}

export const devIntegrationServices: Pick<IntegrationServices, 'createBilling' | 'crashReporter'> =
  {
    createBilling: createFakeBilling,
    crashReporter: {
      start: () => () => {},
      recordError: (error) => console.warn('[crash]', error),
    },
  };
