import { NavigationContainer } from '@react-navigation/native';

import { PasswordResetPrompt } from '../components/settings/PasswordResetPrompt';
import { AccountEffects } from '../components/sync/AccountEffects';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useSession } from '../hooks/session/useSession';
import { AuthStack } from './AuthStack';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function AppNavigation() {
  const theme = useNavigationTheme();
  const { user } = useSession();

  // Signing in mounts a new container, which then opens the link that started the app.
  return (
    <NavigationContainer theme={theme} linking={user ? linking : undefined}>
      <OverlayHost>
        {user ? (
          <>
            <RootStack />
            <AccountEffects />
            <PasswordResetPrompt />
          </>
        ) : (
          <AuthStack />
        )}
      </OverlayHost>
    </NavigationContainer>
  );
}
