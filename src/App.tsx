import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/Services';
import { fontSources } from './theme/fontSources';
import { loadThemePreference } from './theme/themePreference';

/** Returns the root component for an entry point's `services`. */
export function createApp(services: Services) {
  return function App() {
    const [isThemeLoaded, setIsThemeLoaded] = useState(false);

    // After a failure the app still starts, with the system font or the default theme.
    useEffect(() => {
      void Promise.allSettled([
        loadFonts(fontSources),
        loadThemePreference(services.keyValueStorage),
      ]).then(() => setIsThemeLoaded(true));
    }, []);

    // The splash screen stays until the first view is drawn.
    if (!isThemeLoaded) return null;

    return (
      <SafeAreaProvider>
        <AppProviders services={services}>
          <AppNavigation />
        </AppProviders>
      </SafeAreaProvider>
    );
  };
}
