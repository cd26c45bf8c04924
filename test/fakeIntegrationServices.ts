import { createCheckoutBilling } from '../src/services/checkoutBilling';

/** The production billing, over a browser whose user consents at once. */
export function createFakeIntegrationServices() {
  const systemBrowser = {
    oauthReturnUrl: 'tercet://oauth-complete',
    openSession: jest.fn(async (_url, returnUrl) => `${returnUrl}?state=the-state&grant=the-grant`),
  };

  return {
    createBilling: ({ api }) => createCheckoutBilling(api, systemBrowser),
    systemBrowser,
    crashReporter: { start: () => () => {}, recordError: jest.fn() },
    restartApp: jest.fn(),
  };
}
