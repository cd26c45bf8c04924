import '../src/config/intlPolyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '../src/App';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { getDevApiUrl } from './apiUrl';
import { devDataServices } from './dataServices';
import { devIntegrationServices } from './integrationServices';

// `hostUri` is the "host:port" from which this phone loaded the bundle.
const bundlerHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerRootComponent(
  createApp({
    ...createNativeServices(getDevApiUrl(bundlerHostname)),
    ...devDataServices,
    ...devIntegrationServices,
  }),
);
