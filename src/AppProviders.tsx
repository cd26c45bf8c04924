import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from './components/crashReports/ErrorBoundary';
import { DataProvider } from './components/sync/DataProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              <DataProvider>{children}</DataProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
