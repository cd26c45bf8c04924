import { reloadAppAsync } from 'expo';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createCheckoutBilling } from '../checkoutBilling';
import type { IntegrationServices, SystemBrowser } from '../integrationServices';
import { crashReporter } from './crashReporter';

const systemBrowser: SystemBrowser = {
  oauthReturnUrl: 'tercet://oauth-complete',
  async openSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};

export const nativeIntegrationServices: IntegrationServices = {
  createBilling: ({ api }) => createCheckoutBilling(api, systemBrowser),
  systemBrowser,
  crashReporter,
  restartApp: () => void reloadAppAsync('Restart after an error'),
};
