import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import { createFakePush } from '../../../test/fakePush';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const UPDATE_ROUTE = 'PATCH /notification-settings';

async function renderSettings(permission = 'granted') {
  const backend = createFakeBackend();
  const services = { push: createFakePush(permission) };
  await renderScreen(NotificationSettingsScreen, { backend, services });
  return backend;
}

test('with permission denied, a button opens the phone’s settings', async () => {
  await renderSettings('denied');

  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('turning a kind off mutes it on the server', async () => {
  const backend = await renderSettings();
  backend.on(UPDATE_ROUTE, ({ body }) => body);

  await pressControl('Comments', 'switch');

  await waitFor(() =>
    expect(backend.getRequests(UPDATE_ROUTE)[0].body.mutedKinds).toEqual(['commented']),
  );
});

test('a change that the server refuses is undone', async () => {
  const backend = await renderSettings();
  backend.refuse(UPDATE_ROUTE, 500, 'internal');

  await pressControl('Comments', 'switch');

  await screen.findByText(/Something went wrong/);
  expect(await screen.findByRole('switch', { name: 'Comments', checked: true })).toBeOnTheScreen();
});
