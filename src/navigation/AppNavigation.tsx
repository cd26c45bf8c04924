import { NavigationContainer } from '@react-navigation/native';

import { OverlayHost } from '../components/ui/OverlayHost';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function AppNavigation() {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
    </NavigationContainer>
  );
}
