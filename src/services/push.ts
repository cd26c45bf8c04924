import type { PushAlert, RegisterDeviceRequest } from '../api/schema.gen';
import type { Unsubscribe } from './connectivity';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** A reminder that the device schedules itself has no inbox entry yet. */
export type DeviceAlert = Omit<PushAlert, 'notificationId'> & { notificationId?: string };

export interface AlertResponse {
  alert: DeviceAlert;
  action: 'open' | 'snooze' | 'done';
}

export const SNOOZE_MINUTES = 10;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the device's token. Rejects where the system's push service is unavailable. */
  register(): Promise<Pick<RegisterDeviceRequest, 'token' | 'platform'>>;
  /** Gives up the token, and removes every scheduled or shown alert and the badge. */
  unregister(): Promise<void>;
  /** Reports pushes that arrive while the app is open. They are not shown unless `showAlert` is called. */
  onReceive(listener: (alert: DeviceAlert) => void): Unsubscribe;
  /** Reports each tap and action once, including the one that started the app. */
  onResponse(listener: (response: AlertResponse) => void): Unsubscribe;
  /** Shows the alert now, or at `date`. It replaces a scheduled one with the same `alertId`. */
  showAlert(alert: DeviceAlert, date?: Date): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
