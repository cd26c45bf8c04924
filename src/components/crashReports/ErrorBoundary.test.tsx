import { render, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl } from '../../../test/interactions';
import { AppProviders } from '../../AppProviders';

const error = new Error('render failed');

function FailingScreen() {
  throw error;
}

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices({ backend: createFakeBackend() });
  render(
    <AppProviders services={services}>
      <FailingScreen />
    </AppProviders>,
  );
  return services;
}

test('a rendering error is reported', async () => {
  const services = renderFailingScreen();

  await screen.findByRole('button', { name: 'Restart Tercet' });

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
});

test('the user can restart after a rendering error', async () => {
  const services = renderFailingScreen();

  await pressControl('Restart Tercet');

  expect(services.restartApp).toHaveBeenCalledTimes(1);
});
