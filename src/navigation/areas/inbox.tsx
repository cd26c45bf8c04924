import { PendingChangesScreen } from '../../views/sync/PendingChangesScreen';
import { Stack } from '../Stack';

export type InboxRoutes = { PendingChanges: undefined; NotificationSettings: undefined };

export const inboxScreens = (
  <>
    <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
  </>
);

export const inboxLinks = {
  PendingChanges: 'pending-changes',
  NotificationSettings: 'notification-settings',
};
