import { NotificationSettingsScreen } from '../../views/inbox/NotificationSettingsScreen';
import { PendingChangesScreen } from '../../views/sync/PendingChangesScreen';
import { Stack } from '../Stack';

export type InboxRoutes = { PendingChanges: undefined; NotificationSettings: undefined };

export const inboxScreens = (
  <>
    <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);

export const inboxLinks = {
  PendingChanges: 'pending-changes',
  NotificationSettings: 'notification-settings',
};
