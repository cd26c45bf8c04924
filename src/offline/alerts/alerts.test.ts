import { buildItem, buildPage, DEFAULT_USER_ID } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';
import { itemMutations } from '../mutations/items';
import { reminderMutations } from '../mutations/reminders';
import { startAlerts } from './startAlerts';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const getTime = (hours) => new Date(NOW_MS + hours * HOUR_MS).toISOString();

const item = buildItem({ dueAt: getTime(2) });
const reminder = {
  id: 'first',
  itemId: item.id,
  projectId: item.projectId,
  itemTitle: item.title,
  userId: DEFAULT_USER_ID,
  audience: 'assignees',
  recipientIds: [DEFAULT_USER_ID],
  fireAt: getTime(1),
  offsetMinutes: 60,
};
const reminderAlert = { alertId: `reminder:first:${NOW_MS + HOUR_MS}`, kind: 'reminder' };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

async function startDevice({ permission = 'granted', mutedKinds = [] } = {}) {
  const device = await openTestAccount({ items: [item] });
  const { push } = device.services;
  push.permission = permission;
  device.backend.on('GET /reminders', () => buildPage([reminder]));
  device.backend.on('GET /notification-settings', () => ({ pushEnabled: true, mutedKinds }));
  const alerts = startAlerts(device.account, device.services);
  await runPendingWork();
  const getScheduledTimes = () =>
    [...push.scheduledAlerts.values()].map(({ date }) => date.toISOString());
  return { ...device, push, alerts, getScheduledTimes };
}

test('an upcoming reminder is scheduled locally', async () => {
  const { getScheduledTimes } = await startDevice();

  expect(getScheduledTimes()).toEqual([reminder.fireAt]);
});

test('the server is told to skip a reminder that is scheduled locally', async () => {
  const { backend } = await startDevice();

  expect(backend.getRequests('PUT /device').at(-1).body).toEqual({
    token: 'device-token',
    platform: 'ios',
    scheduledAlertIds: [reminderAlert.alertId],
  });
});

test('a reminder that is added offline is scheduled', async () => {
  const { backend, queue, getScheduledTimes } = await startDevice();
  backend.setOnline(false);

  await queue.enqueue(reminderMutations.create, { ...reminder, id: 'second', fireAt: getTime(3) });
  await runPendingWork();

  expect(getScheduledTimes()).toEqual([getTime(1), getTime(3)]);
});

test.each([
  ['completed', { status: 'completed' }, []],
  ['rescheduled', { dueAt: getTime(6) }, [getTime(5)]],
  ['left without a date', { dueAt: null }, []],
  ['given to someone else', { addAssigneeIds: ['luis'] }, []],
])('the schedule follows an item that is %s offline', async (_, patch, expectedTimes) => {
  const { backend, updateItem, getScheduledTimes } = await startDevice();
  backend.setOnline(false);

  await updateItem(item, patch);
  await runPendingWork();

  expect(getScheduledTimes()).toEqual(expectedTimes);
});

test.each([
  ['completed', { status: 'completed' }, []],
  ['rescheduled', { dueAt: getTime(6) }, [getTime(5)]],
  ['left without a date', { dueAt: null }, []],
  ['given to someone else', { addAssigneeIds: ['luis'] }, []],
])(
  'the schedule follows a saved item that is %s, before any timer',
  async (_, patch, expectedTimes) => {
    const { queue, updateItem, getScheduledTimes } = await startDevice();

    await updateItem(item, patch);
    await queue.flush();
    await runPendingWork();

    expect(getScheduledTimes()).toEqual(expectedTimes);
  },
);

test('a saved deletion cancels the item’s reminder, before any timer', async () => {
  const { queue, getScheduledTimes } = await startDevice();

  await queue.enqueue(itemMutations.remove, item);
  await queue.flush();
  await runPendingWork();

  expect(getScheduledTimes()).toEqual([]);
});

test('muted reminders are not scheduled', async () => {
  const { getScheduledTimes } = await startDevice({ mutedKinds: ['reminder'] });

  expect(getScheduledTimes()).toEqual([]);
});

test('a reminder that rang while the app was closed is not shown again for its late push', async () => {
  const { alerts, restart, services, push } = await startDevice();
  await alerts.stop();
  jest.setSystemTime(NOW_MS + 2 * HOUR_MS);
  const restartedAlerts = startAlerts((await restart()).account, services);
  await runPendingWork();

  restartedAlerts.showAlert(reminderAlert);
  await runPendingWork();

  expect(push.shownAlerts).toEqual([]);
});

test('a scheduled reminder survives an offline start with a purged cache', async () => {
  const { account, alerts, backend, restart, services, getScheduledTimes } = await startDevice();
  await alerts.stop();
  await account.close();
  backend.setOnline(false);
  services.cacheStorage.entries.clear();

  startAlerts((await restart()).account, services);
  await runPendingWork();

  expect(getScheduledTimes()).toEqual([reminder.fireAt]);
});

test('a reminder’s push that comes early replaces the scheduled alert for good', async () => {
  const { account, alerts, push, getScheduledTimes } = await startDevice();

  alerts.showAlert(reminderAlert);
  await account.queryClient.invalidateQueries();
  await runPendingWork();

  expect(push.shownAlerts).toEqual([reminderAlert]);
  expect(getScheduledTimes()).toEqual([]);
});

test('an alert from both the socket and the gateway is shown once', async () => {
  const { alerts, push } = await startDevice();
  const alert = { alertId: 'assignment', kind: 'assigned' };

  alerts.showAlert(alert);
  push.receive(alert);
  await runPendingWork();

  expect(push.shownAlerts).toEqual([alert]);
});

test('without permission the device is not registered', async () => {
  const { backend } = await startDevice({ permission: 'denied' });

  expect(backend.getRequests('PUT /device')).toEqual([]);
});
