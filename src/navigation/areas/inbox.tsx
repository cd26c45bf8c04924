export type InboxRoutes = { PendingChanges: undefined; NotificationSettings: undefined };

export const inboxScreens = <></>;

export const inboxLinks = {};
