import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const alert = { alertId: 'reminder:1:2', kind: 'reminder', title: 'Book the hall', body: '' };
const buildNotification = (trigger) => ({
  request: { identifier: alert.alertId, trigger, content: { data: alert } },
});

test('a reminder is scheduled under its alert ID, with the category that has Done and Snooze', async () => {
  const date = new Date('2027-03-01T12:00:00Z');

  await push.showAlert(alert, date);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: alert.alertId,
    content: expect.objectContaining({ data: alert, categoryIdentifier: 'reminder' }),
    trigger: expect.objectContaining({ type: 'date', date }),
  });
});

test.each([
  [{ type: 'push' }, false],
  [{ type: 'date' }, true],
  [null, true],
])(
  'in the foreground, a notification with trigger %j shows a banner: %s',
  async (trigger, expected) => {
    const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

    const behavior = await handleNotification(buildNotification(trigger));

    expect(behavior.shouldShowBanner).toBe(expected);
  },
);

test('the response that started the app is reported once, also when it is emitted', () => {
  const response = { actionIdentifier: 'snooze', notification: buildNotification(null) };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  push.onResponse(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(listener.mock.calls).toEqual([[{ alert, action: 'snooze' }]]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission status %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expected);
});

test('only Android gets the channel that the server’s pushes name', async () => {
  Notifications.setNotificationChannelAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await push.getPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

test('the badge is set on iOS only, since 0 would empty Android’s tray', async () => {
  await push.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});
