import type { StringStorage } from '../../services/storage';
import { parseJson } from '../../utils/parseJson';

const MAX_ENTRY_COUNT = 300;

/**
 * When each alert was shown on this device, or is scheduled to be. A time in the past means that
 * the user has had the alert, also if the system showed it while the app was closed.
 */
export class AlertLog {
  private timesByAlertId = new Map<string, number>();

  constructor(
    private readonly storage: StringStorage,
    private readonly storageKey: string,
  ) {}

  async load(): Promise<void> {
    const entries = parseJson<[string, number][]>(await this.storage.getItem(this.storageKey));
    this.timesByAlertId = new Map(entries);
  }

  wasShown(alertId: string): boolean {
    return (this.timesByAlertId.get(alertId) ?? Infinity) <= Date.now();
  }

  /** Returns the scheduled and the shown alerts, latest first. */
  getAlertIds(): string[] {
    return this.getLatestEntries().map(([alertId]) => alertId);
  }

  /** Records the alert's time, or removes the alert when `timeMs` is undefined. */
  async setTime(alertId: string, timeMs: number | undefined): Promise<void> {
    if (this.timesByAlertId.get(alertId) === timeMs) return;
    if (timeMs === undefined) this.timesByAlertId.delete(alertId);
    else this.timesByAlertId.set(alertId, timeMs);
    // With a full disk the log lasts for this run, and the alert is still due.
    await this.storage
      .setItem(this.storageKey, JSON.stringify(this.getLatestEntries()))
      .catch(() => undefined);
  }

  private getLatestEntries(): [string, number][] {
    return [...this.timesByAlertId].sort(([, a], [, b]) => b - a).slice(0, MAX_ENTRY_COUNT);
  }
}
