import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProject, buildUser, DEFAULT_PROJECT_ID } from '../test/builders';
import { createFakeBackend } from '../test/fakeBackend';
import { createFakeServices } from '../test/fakeServices';
import { fillField, pressControl } from '../test/interactions';
import '../test/wrapQueryUpdatesInAct';
import { createApp } from './App';

function startApp({ initialUrl, user }) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  backend.on('POST /auth/sign-in', () => ({ token: 'token', user: buildUser() }));
  const App = createApp(createFakeServices({ backend, user }));
  render(<App />);
  return backend;
}

test('Back from a linked project leads to Projects', async () => {
  startApp({ initialUrl: `tercet://projects/${DEFAULT_PROJECT_ID}` });
  await screen.findByLabelText('Items');

  await pressControl('Back');

  expect(await screen.findByLabelText('Projects')).toBeSelected();
});

test('a link opened while signed out is followed after sign-in', async () => {
  startApp({ initialUrl: `tercet://projects/${DEFAULT_PROJECT_ID}`, user: null });

  await fillField('Email', 'ana@example.com');
  await pressControl('Continue');
  await fillField('Password', 'correct horse');
  // The app mounts over several ticks, which would outlast the `act` scope of `pressControl`.
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('heading', { name: 'Spring Fair' })).toBeOnTheScreen();
});

test('a link to another user’s project says that it is not available', async () => {
  startApp({ initialUrl: 'tercet://projects/00000000-0000-4000-8000-00000000ffff' });

  expect(await screen.findByText('This project isn’t available')).toBeOnTheScreen();
});

test('a session that ends under an open sheet leads to sign-in with the same email', async () => {
  const backend = startApp({ initialUrl: null });
  await pressControl('Settings');
  await pressControl(/^Name/);
  backend.refuse('PATCH /me', 401, 'unauthenticated');

  await pressControl('Save');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});
