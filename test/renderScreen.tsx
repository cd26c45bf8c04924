import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { OverlayHost } from '../src/components/ui/OverlayHost';
import { hideSnackbar } from '../src/stores/snackbar';
import { createFakeServices } from './fakeServices';
import './wrapQueryUpdatesInAct';

beforeEach(hideSnackbar);

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Renders `Component` as the route "Subject", above an empty "Home", with the app's real providers
 * and fake services. `routes` maps other route names to components, or to null for an empty screen.
 */
export async function renderScreen(
  Component,
  { backend, user, params, routes = {}, services: overrides } = {},
) {
  const services = { ...createFakeServices({ backend, user }), ...overrides };
  const navigation = createNavigationContainerRef();
  const screens = { Home: null, ...routes, Subject: Component };

  render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Subject', params }] }}
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component ?? EmptyScreen} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  return { services, navigation };
}
