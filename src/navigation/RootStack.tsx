import { inboxScreens } from './areas/inbox';
import { integrationScreens } from './areas/integrations';
import { itemScreens } from './areas/items';
import { planningScreens } from './areas/planning';
import { projectScreens } from './areas/projects';
import { quickNoteScreens } from './areas/quickNotes';
import { settingsScreens } from './areas/settings';
import { transferScreens } from './areas/transfer';
import { HomeTabs } from './HomeTabs';
import { useStackScreenOptions } from './screenOptions';
import { Stack } from './Stack';

export function RootStack() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {projectScreens}
      {itemScreens}
      {planningScreens}
      {quickNoteScreens}
      {inboxScreens}
      {integrationScreens}
      {transferScreens}
      {settingsScreens}
    </Stack.Navigator>
  );
}
