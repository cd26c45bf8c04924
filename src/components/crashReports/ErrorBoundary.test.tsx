import { render } from '@testing-library/react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl } from '../../../test/interactions';
import { AppProviders } from '../../AppProviders';

test('a rendering error is reported, and the user can restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices({ backend: createFakeBackend() });
  const error = new Error('render failed');
  function FailingScreen() {
    throw error;
  }
  render(
    <AppProviders services={services}>
      <FailingScreen />
    </AppProviders>,
  );

  await pressControl('Restart Tercet');

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  expect(services.restartApp).toHaveBeenCalledTimes(1);
});
