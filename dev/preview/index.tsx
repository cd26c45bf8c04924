import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { useThemePreference } from '../../src/theme/themePreference';
import { getDevApiUrl } from '../apiUrl';
import { setUpBrowser, simulateSafeArea } from './browserSetup';
import { previewDataServices } from './dataServices';
import { previewIntegrationServices } from './integrationServices';
import { previewItemServices } from './itemServices';
import { previewQuickNoteServices } from './quickNoteServices';

setUpBrowser();

// Screenshot runs set this key, and switch themes through the browser's color scheme.
if (localStorage.getItem('tercet.insets')) {
  simulateSafeArea();
  useThemePreference.setState({ preference: 'system' });
}

registerRootComponent(
  createApp({
    apiUrl: localStorage.getItem('tercet.apiUrl') ?? getDevApiUrl(location.hostname),
    ...previewDataServices,
    ...previewItemServices,
    ...previewQuickNoteServices,
    ...previewIntegrationServices,
  }),
);
