import './src/config/intlPolyfills';

import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { getApiUrl } from './src/config/apiUrl';
import { createNativeServices } from './src/services/native/createNativeServices';

registerRootComponent(createApp(createNativeServices(getApiUrl())));
