import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { buildIntegration, buildOverview } from '../../../test/integrationBuilders';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

const COMPLETE_ROUTE = 'POST /projects/{id}/integration-authorizations/complete';
const member = { id: 'luis', displayName: 'Luis Ortega' };

async function renderIntegrations(overviewFields = {}) {
  const overview = buildOverview(overviewFields);
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  backend.on('GET /projects/{id}/integrations', () => overview);
  backend.on('POST /projects/{id}/integration-authorizations', () => ({
    url: 'https://provider.example/consent',
  }));
  backend.on(COMPLETE_ROUTE, () => buildIntegration({ state: 'needs_target' }));
  const rendered = await renderScreen(IntegrationsScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID },
    routes: { IntegrationTarget: null, Paywall: null },
  });
  await screen.findByText('Dropbox');
  return { ...rendered, backend, overview };
}

test('connecting completes the browser’s grant and asks for a calendar', async () => {
  const { backend, navigation } = await renderIntegrations();

  await pressControl('Connect Google Calendar');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('IntegrationTarget'));
  expect(backend.getRequests(COMPLETE_ROUTE)[0].body).toEqual({
    state: 'the-state',
    grant: 'the-grant',
  });
});

test('the picker opens although a live update has already replaced the Connect button', async () => {
  const { backend, navigation, overview } = await renderIntegrations();
  let complete;
  backend.on(COMPLETE_ROUTE, () => new Promise((resolve) => (complete = resolve)));
  await pressControl('Connect Google Calendar');
  overview.integrations.push(buildIntegration({ state: 'needs_target' }));
  act(() => backend.sendLiveMessage({ type: 'resourceChanged', resource: 'project' }));
  await screen.findByText('Finish setup');

  complete(overview.integrations[0]);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('IntegrationTarget'));
});

test('denied consent says so and completes nothing', async () => {
  const { backend, services } = await renderIntegrations();
  services.systemBrowser.openSession.mockResolvedValue(
    'tercet://oauth-complete?state=s&error=access_denied',
  );

  await pressControl('Connect Slack');

  expect(await screen.findByText(/Slack wasn’t connected/)).toBeOnTheScreen();
  expect(backend.getRequests(COMPLETE_ROUTE)).toEqual([]);
});

test.each([
  ['without the permission', { isPermitted: false }, /Only the project owner can allow/],
  ['without server credentials', { isAvailable: false }, /Not available on this server/],
])(
  '%s, every install button is disabled with an explanation',
  async (_name, provider, explanation) => {
    await renderIntegrations({ provider });

    expect(screen.getAllByRole('button', { name: /^Connect/, disabled: true })).toHaveLength(4);
    expect(screen.getAllByText(explanation)).toHaveLength(4);
  },
);

test('without pro, connecting leads to the paywall', async () => {
  const { navigation } = await renderIntegrations({ hasEntitlement: false });

  await pressControl('Upgrade to connect Dropbox');

  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('reconnecting from the banner removes it', async () => {
  const { backend, overview } = await renderIntegrations({
    integrations: [buildIntegration({ state: 'error', errorReason: 'grant_revoked' })],
  });
  backend.on(COMPLETE_ROUTE, () => (overview.integrations[0] = buildIntegration()));
  expect(screen.getByText('Google Calendar stopped syncing.')).toBeOnTheScreen();

  await userEvent.press(screen.getAllByRole('button', { name: 'Reconnect' })[0]);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText(/stopped syncing/)).toBeNull();
});

test('a lost channel says what to fix, without the reconnect banner', async () => {
  await renderIntegrations({
    integrations: [
      buildIntegration({ kind: 'slack', itemType: 'task', errorReason: 'target_forbidden' }),
    ],
  });

  expect(screen.getByText(/Invite it in Slack/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
});

test('the owner cannot reconnect a member’s integration', async () => {
  await renderIntegrations({
    integrations: [buildIntegration({ state: 'error', installedBy: member })],
  });

  expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
});

test('the owner can disconnect a member’s integration', async () => {
  const { backend, overview } = await renderIntegrations({
    integrations: [buildIntegration({ installedBy: member })],
  });
  backend.on('DELETE /integrations/{id}', () => void overview.integrations.pop());

  await pressControl('Disconnect');
  await screen.findByText(/Nothing is deleted/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Disconnect' }).at(-1));

  await waitFor(() => expect(screen.queryByText('Luis Ortega')).toBeNull());
});

test('a connected integration says when it last synced', async () => {
  const lastSyncAt = new Date(Date.now() - 2.5 * 60 * 60_000).toISOString();

  await renderIntegrations({ integrations: [buildIntegration({ lastSyncAt })] });

  expect(screen.getByText(/synced 2 h ago/)).toBeOnTheScreen();
});
