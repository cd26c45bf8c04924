import { DeleteAccountScreen } from '../../views/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../views/settings/SettingsScreen';
import { TimeZoneScreen } from '../../views/settings/TimeZoneScreen';
import { Stack } from '../Stack';

export type SettingsRoutes = {
  Settings: undefined;
  TimeZone: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
