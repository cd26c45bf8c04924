import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { InboxRoutes } from './areas/inbox';
import type { IntegrationRoutes } from './areas/integrations';
import type { ItemRoutes } from './areas/items';
import type { PlanningRoutes } from './areas/planning';
import type { ProjectRoutes } from './areas/projects';
import type { QuickNoteRoutes } from './areas/quickNotes';
import type { SettingsRoutes } from './areas/settings';
import type { TransferRoutes } from './areas/transfer';

export type AuthRoutes = {
  SignIn: undefined;
  Password: { email: string };
  SignUp: { email: string };
  Code: { email: string; resetsPassword?: boolean };
  ProfileSetup: { email: string; code: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type HomeTabRoutes = { Projects: undefined; Focus: undefined; Inbox: undefined };

export type RootRoutes = { Home: NavigatorScreenParams<HomeTabRoutes> | undefined } & InboxRoutes &
  IntegrationRoutes &
  ItemRoutes &
  PlanningRoutes &
  ProjectRoutes &
  QuickNoteRoutes &
  SettingsRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** For `useNavigation<RootNavigation>()` where stack methods such as `push` are needed. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere; only an interface can be merged.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
