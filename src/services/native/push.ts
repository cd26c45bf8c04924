import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  SNOOZE_MINUTES,
  type AlertResponse,
  type DeviceAlert,
  type PushPermission,
  type PushService,
} from '../push';

const CHANNEL_ID = 'alerts';
const REMINDER_CATEGORY_ID = 'reminder';

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

function readAlert({ request }: Notifications.Notification): DeviceAlert | undefined {
  const { data } = request.content;
  return typeof data?.alertId === 'string' ? (data as DeviceAlert) : undefined;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android asks for permission only once a channel exists. */
async function configureNotifications(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Alerts and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // The actions open the app, because a closed app would not hear of them otherwise.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
}

Notifications.setNotificationHandler({
  // A push goes to `onReceive`, since the socket may have delivered the same alert.
  async handleNotification(notification) {
    const isShown = !isRemote(notification);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

export const push: PushService = {
  async getPermission() {
    await configureNotifications();
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await configureNotifications();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
  },

  async unregister() {
    await Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const alert = readAlert(notification);
      if (alert && isRemote(notification)) listener(alert);
    });
    return () => subscription.remove();
  },

  onResponse(listener) {
    let lastResponseKey: string | undefined;
    function handleResponse({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse) {
      // The response that started the app can be both stored and emitted.
      const responseKey = `${notification.request.identifier} ${actionIdentifier}`;
      const alert = readAlert(notification);
      Notifications.clearLastNotificationResponse();
      if (!alert || responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      // Android leaves a notification in the tray after an action.
      void Notifications.dismissNotificationAsync(notification.request.identifier);
      const action: AlertResponse['action'] =
        actionIdentifier === 'snooze' || actionIdentifier === 'done' ? actionIdentifier : 'open';
      listener({ alert, action });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async showAlert(alert, date) {
    await Notifications.cancelScheduledNotificationAsync(alert.alertId);
    await Notifications.scheduleNotificationAsync({
      identifier: alert.alertId,
      content: {
        title: alert.title,
        body: alert.body,
        data: alert,
        sound: true,
        ...(alert.kind === 'reminder' && { categoryIdentifier: REMINDER_CATEGORY_ID }),
      },
      trigger: date
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
    });
  },

  cancelAlert: (alertId) => Notifications.cancelScheduledNotificationAsync(alertId),

  async setBadgeCount(count) {
    // Android derives the badge from the tray, and a count of 0 would dismiss every notification.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};
