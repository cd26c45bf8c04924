import type { DeviceAlert, PushService } from '../../services/push';
import type { AlertLog } from './AlertLog';

export interface ScheduledAlert {
  alert: DeviceAlert;
  timeMs: number;
}

/** Shows each alert once, whether it comes from the socket, the gateway or the local schedule. */
export class AlertPresenter {
  /** What this run has given to the system. Android cancels its alarms on a forced stop. */
  private readonly scheduledJsonById = new Map<string, string>();

  constructor(
    private readonly push: PushService,
    private readonly log: AlertLog,
  ) {}

  /** A reminder that is still scheduled here, on a clock behind the server's, is shown now. */
  async showAlert(alert: DeviceAlert): Promise<void> {
    if (this.log.wasShown(alert.alertId)) return;
    await this.log.setTime(alert.alertId, Date.now());
    await this.push.showAlert(alert);
  }

  /** Cancels every scheduled alert that is not among the future alerts of `schedule`. */
  async cancelOtherAlerts(schedule: ScheduledAlert[]): Promise<void> {
    const upcomingIds = new Set(this.selectUpcoming(schedule).map(({ alert }) => alert.alertId));
    for (const alertId of this.log.getAlertIds()) {
      if (upcomingIds.has(alertId) || this.log.wasShown(alertId)) continue;
      await this.push.cancelAlert(alertId);
      this.scheduledJsonById.delete(alertId);
      await this.log.setTime(alertId, undefined);
    }
  }

  /** Gives the future alerts of `schedule` to the system. */
  async scheduleAlerts(schedule: ScheduledAlert[]): Promise<void> {
    for (const { alert, timeMs } of this.selectUpcoming(schedule)) {
      const json = JSON.stringify(alert);
      if (this.scheduledJsonById.get(alert.alertId) === json) continue;
      await this.push.showAlert(alert, new Date(timeMs));
      this.scheduledJsonById.set(alert.alertId, json);
      await this.log.setTime(alert.alertId, timeMs);
    }
  }

  private selectUpcoming(schedule: ScheduledAlert[]): ScheduledAlert[] {
    return schedule.filter(
      ({ alert, timeMs }) => timeMs > Date.now() && !this.log.wasShown(alert.alertId),
    );
  }
}
