import { openAuthSessionAsync } from 'expo-web-browser';

import { nativeIntegrationServices } from './integrationServices';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { systemBrowser } = nativeIntegrationServices;

function openConsentPage() {
  return systemBrowser.openSession('https://provider.example', systemBrowser.oauthReturnUrl);
}

test('a browser session resolves with the URL that it returned to', async () => {
  const url = 'tercet://oauth-complete?state=1&grant=2';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });

  expect(await openConsentPage()).toBe(url);
});

test.each(['cancel', 'dismiss'])('a browser session that ends with %s has no URL', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await openConsentPage()).toBeNull();
});
