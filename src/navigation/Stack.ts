import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();
