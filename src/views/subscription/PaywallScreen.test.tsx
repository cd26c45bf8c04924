import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import { buildSubscription } from '../../../test/integrationBuilders';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PaywallScreen } from './PaywallScreen';

async function renderPaywall(fields = {}) {
  const subscription = buildSubscription(fields);
  const backend = createFakeBackend();
  backend.on('GET /subscription', () => subscription);
  backend.on('POST /subscription/checkouts', ({ body }) => ({
    url: `https://shop.example/${body.plan}`,
  }));
  const { services } = await renderScreen(PaywallScreen, { backend });
  await screen.findByText('Tercet Pro');
  return { backend, subscription, browser: services.systemBrowser };
}

test('purchasing opens the checkout for the plan, and shows what the server then says', async () => {
  const { subscription, browser } = await renderPaywall();
  browser.openSession.mockImplementation(async () => void (subscription.entitlement = 'pro'));

  await pressControl('Monthly', 'radio');
  await pressControl('Upgrade to Pro');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(browser.openSession).toHaveBeenCalledWith(
    'https://shop.example/monthly',
    expect.any(String),
  );
});

test('without a checkout, purchases are unavailable', async () => {
  await renderPaywall({ canPurchase: false });

  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
});

test('an expired subscription names its end and offers to renew', async () => {
  await renderPaywall({ expiresAt: '2020-05-14T12:00:00Z' });

  expect(screen.getByText(/ended on .*14.*2020/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew Pro' })).toBeEnabled();
});

test('a failed check says so and keeps the last known entitlement', async () => {
  const { backend } = await renderPaywall({ entitlement: 'pro' });
  backend.refuse('GET /subscription', 0, 'network_error');

  act(() => backend.sendLiveMessage({ type: 'resourceChanged', resource: 'subscription' }));

  expect(await screen.findByText(/last known plan/)).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('restoring without a purchase says that none was found', async () => {
  await renderPaywall();

  await pressControl('Restore purchase');

  expect(await screen.findByText(/No active purchase/)).toBeOnTheScreen();
});
