import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/Services';
import { fontSources } from './theme/fontSources';

/** Returns the root component for an entry point's `services`. */
export function createApp(services: Services) {
  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fontSources);
    if (!areFontsLoaded && !fontError) return null;

    return (
      <SafeAreaProvider>
        <AppProviders services={services}>
          <AppNavigation />
        </AppProviders>
      </SafeAreaProvider>
    );
  };
}
