import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '../views/auth/CodeScreen';
import { PasswordScreen } from '../views/auth/PasswordScreen';
import { ProfileSetupScreen } from '../views/auth/ProfileSetupScreen';
import { SignInScreen } from '../views/auth/SignInScreen';
import { SignUpScreen } from '../views/auth/SignUpScreen';
import { useStackScreenOptions } from './screenOptions';
import type { AuthRoutes } from './types';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
