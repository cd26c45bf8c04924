export type SettingsRoutes = {
  Settings: undefined;
  TimeZone: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = <></>;
