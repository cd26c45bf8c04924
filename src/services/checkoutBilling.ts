import type { ApiClient } from '../api/apiClient';
import type { Billing, SystemBrowser } from './integrationServices';

const CHECKOUT_RETURN_URL = 'tercet://checkout-complete';

/** Sells through the operator's own checkout page, whose webhook grants the entitlement. */
export function createCheckoutBilling(api: ApiClient, browser: SystemBrowser): Billing {
  const getEntitlement = () => api.get('/subscription');

  return {
    getEntitlement,
    async purchase(plan) {
      const { url } = await api.post('/subscription/checkouts', { body: { plan } });
      await browser.openSession(url, CHECKOUT_RETURN_URL);
      return getEntitlement();
    },
    // A purchase belongs to the account and not to the phone, so the server already has it.
    restore: getEntitlement,
  };
}
