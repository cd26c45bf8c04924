import { screen, waitFor } from '@testing-library/react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { buildIntegration, buildOverview } from '../../../test/integrationBuilders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { IntegrationTargetScreen } from './IntegrationTargetScreen';

const CREATE_ROUTE = 'POST /integrations/{id}/targets';
const CONFIGURE_ROUTE = 'PUT /integrations/{id}/target';

// FlatList updates from a timer, which would fire outside `act` between a slow test and its cleanup.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `targetsByParent` maps a parent ID, or "root", to the names of its targets. */
async function renderPicker(kind, targetsByParent) {
  const integration = buildIntegration({ kind, state: 'needs_target', target: undefined });
  const backend = createFakeBackend().seed({
    projects: [buildProject({ name: 'Spring Fair', visibility: 'transparent' })],
  });
  backend.on('GET /projects/{id}/integrations', () =>
    buildOverview({ integrations: [integration] }),
  );
  backend.on('GET /integrations/{id}/targets', ({ query }) => ({
    data: (targetsByParent[query.parentId ?? 'root'] ?? []).map((name) => ({
      id: `id:${name}`,
      name,
    })),
  }));
  backend.on(CREATE_ROUTE, ({ body }) => ({ id: 'id:new', name: body.name }));
  backend.on(CONFIGURE_ROUTE, () => integration);
  const { navigation } = await renderScreen(IntegrationTargetScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID, integrationId: integration.id },
  });

  async function waitForConfiguration() {
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
    return backend.getRequests(CONFIGURE_ROUTE).at(-1).body;
  }
  return { backend, waitForConfiguration };
}

test('a new calendar with an unused name is the default', async () => {
  const { backend, waitForConfiguration } = await renderPicker('outlook_calendar', {
    root: ['spring fair'],
  });

  await pressControl('Start syncing');

  expect(await waitForConfiguration()).toEqual({ targetId: 'id:new' });
  expect(backend.getRequests(CREATE_ROUTE)[0].body).toEqual({ name: 'Spring Fair 2' });
});

test('a failed save keeps the created calendar selected', async () => {
  const { backend } = await renderPicker('google_calendar', {});
  backend.refuse(CONFIGURE_ROUTE, 502, 'provider_unavailable');

  await pressControl('Start syncing');

  expect(await screen.findByText(/isn’t responding/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Spring Fair' })).toBeChecked();
});

test('choosing an existing calendar says who will see its events', async () => {
  const { waitForConfiguration } = await renderPicker('google_calendar', { root: ['Personal'] });

  await pressControl('Personal', 'radio');
  await pressControl('Start syncing');

  expect(await screen.findByText(/visible to everyone in this project/)).toBeOnTheScreen();
  await pressControl('Share and sync');
  expect(await waitForConfiguration()).toEqual({ targetId: 'id:Personal' });
});

test('a channel is saved with its item type', async () => {
  const { waitForConfiguration } = await renderPicker('slack', { root: ['general', 'fair-crew'] });

  await pressControl('Notes', 'radio');
  await pressControl('#fair-crew', 'radio');
  await pressControl('Start syncing');

  expect(await waitForConfiguration()).toEqual({ targetId: 'id:fair-crew', itemType: 'note' });
});

test('a channel that the search hides cannot be saved', async () => {
  await renderPicker('slack', { root: ['general', 'fair-crew'] });
  await pressControl('#general', 'radio');

  await fillField('Channel', 'fair');

  expect(screen.getByRole('button', { name: 'Start syncing' })).toBeDisabled();
});

test('a folder is created inside the open one, and chosen', async () => {
  const { backend, waitForConfiguration } = await renderPicker('dropbox', { root: ['/Work'] });

  await pressControl('Work');
  await pressControl('New folder');
  await pressControl('Create folder');
  await screen.findByText('Up to Work');
  await pressControl('Use this folder');

  expect(await waitForConfiguration()).toEqual({ targetId: 'id:new' });
  expect(backend.getRequests(CREATE_ROUTE)[0].body).toEqual({
    name: 'Spring Fair',
    parentId: 'id:/Work',
  });
});
