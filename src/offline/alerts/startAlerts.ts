import { QueryObserver } from '@tanstack/react-query';

import type { DataServices } from '../../services/dataServices';
import type { DeviceAlert } from '../../services/push';
import { createSerialExecutor } from '../../utils/createSerialExecutor';
import { getAccountKeyPrefix, type Account } from '../Account';
import {
  getNotificationSettingsOptions,
  getPushPermissionOptions,
  getUpcomingRemindersOptions,
} from '../notificationQueries';
import { queryKeys } from '../queryKeys';
import { AlertLog } from './AlertLog';
import { AlertPresenter } from './AlertPresenter';
import { getReminderSchedule } from './getReminderSchedule';

/** The limit of `RegisterDeviceRequest.scheduledAlertIds`. */
const MAX_REPORTED_ALERT_COUNT = 100;

export interface Alerts {
  showAlert(alert: DeviceAlert): void;
  stop(): Promise<void>;
}

/** Shows pushes, keeps the user's next reminders scheduled locally, and registers the device. */
export function startAlerts(
  account: Account,
  { push, keyValueStorage }: Pick<DataServices, 'push' | 'keyValueStorage'>,
): Alerts {
  const { api, queryClient } = account;
  const log = new AlertLog(keyValueStorage, `${getAccountKeyPrefix(account.userId)}alerts`);
  const presenter = new AlertPresenter(push, log);
  const permission = new QueryObserver(queryClient, getPushPermissionOptions(push));
  const settings = new QueryObserver(queryClient, getNotificationSettingsOptions(account));
  const reminders = new QueryObserver(queryClient, getUpcomingRemindersOptions(account));
  const runLocally = createSerialExecutor();
  const runRegistration = createSerialExecutor();
  let registeredIds: string | undefined;
  let isUpdateQueued = false;
  let isStopped = false;

  /** A task that fails is repeated by the next update, and the inbox records every alert anyway. */
  function runTask(executor: typeof runLocally, task: () => Promise<void>): Promise<void> {
    return executor(async () => (isStopped ? undefined : task())).catch(() => undefined);
  }

  /** Tells the server which reminders this device alerts by itself, so that the gateway skips them. */
  async function registerDevice(): Promise<void> {
    const scheduledAlertIds = log
      .getAlertIds()
      .filter((alertId) => alertId.startsWith('reminder:'))
      .slice(0, MAX_REPORTED_ALERT_COUNT);
    if (scheduledAlertIds.join() === registeredIds) return;
    await api.put('/device', { body: { ...(await push.register()), scheduledAlertIds } });
    registeredIds = scheduledAlertIds.join();
  }

  async function updateSchedule(): Promise<void> {
    isUpdateQueued = false;
    const currentPermission = permission.getCurrentResult().data;
    if (!currentPermission) return;
    const { pushEnabled = true, mutedKinds = [] } = settings.getCurrentResult().data ?? {};
    const isGranted = currentPermission === 'granted';
    const isEnabled = isGranted && pushEnabled && !mutedKinds.includes('reminder');
    const upcoming = reminders.getCurrentResult().data;
    const schedule = isEnabled ? getReminderSchedule(account, upcoming ?? []) : [];
    // After a purge of the cache, the reminders are unknown until they are refetched.
    if (upcoming || !isEnabled) await presenter.cancelOtherAlerts(schedule);
    await presenter.scheduleAlerts(schedule);
    if (isGranted) void runTask(runRegistration, registerDevice);
  }

  function queueUpdate(): void {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    void runTask(runLocally, updateSchedule);
  }

  function showAlert(alert: DeviceAlert): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    if (permission.getCurrentResult().data !== 'granted') return;
    void runTask(runLocally, () => presenter.showAlert(alert));
  }

  void runTask(runLocally, () => log.load());
  const subscriptions = [
    permission.subscribe(queueUpdate),
    settings.subscribe(queueUpdate),
    reminders.subscribe(queueUpdate),
    account.queue.state.subscribe(({ entries }, previous) => {
      if (entries !== previous.entries) queueUpdate();
    }),
    push.onReceive(showAlert),
  ];

  return {
    showAlert,
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return runLocally(async () => undefined);
    },
  };
}
