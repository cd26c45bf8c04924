import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Account as ApiAccount } from '../../dev/demo/Account';
import { Account } from '../../src/offline/Account';
import { createItemActions } from '../../src/offline/items/createItemActions';
import { fetchNextItemPage, getItemListOptions } from '../../src/offline/items/itemListRange';
import { createMemoryStorage } from '../../test/memoryStorage';
import { getServerUrl } from './environment';

export type Fault = 'none' | 'lostRequest' | 'lostResponse' | 'status503' | 'status502AfterCommit';

const sendOverHttp = axios.getAdapter('http');

/** The app's real data layer in Node, on the real server, behind a network that has faults. */
export class SimulatedPhone {
  account!: Account;
  actions!: ReturnType<typeof createItemActions>;
  getNextFault: () => Fault = () => 'none';
  readonly faultCounts: Partial<Record<Fault, number>> = {};
  private storage = createMemoryStorage();
  private cacheStorage = createMemoryStorage();
  private process = { isKilled: false };

  private constructor(readonly user: ApiAccount) {}

  static async start(user: ApiAccount) {
    const phone = new SimulatedPhone(user);
    await phone.openAccount();
    return phone;
  }

  get isConnected() {
    return this.account.status.getState().isConnected;
  }

  setConnected(isConnected: boolean) {
    this.account.status.setState({ isConnected });
    void this.account.queue.flush();
  }

  /** Each attempt skips the backoff, and sends until the queue is empty or a request fails. */
  async sendQueue(attemptCount: number) {
    for (let attempt = 0; attempt < attemptCount; attempt++) await this.account.queue.flush();
  }

  /** Starts again from what is in storage at this instant. Requests under way still arrive. */
  async killAndRestart() {
    const { account, isConnected } = this;
    this.process.isKilled = true;
    this.storage = createMemoryStorage([...this.storage.entries]);
    this.cacheStorage = createMemoryStorage([...this.cacheStorage.entries]);
    await this.openAccount();
    void account.close();
    this.setConnected(isConnected);
  }

  /** Reads the feed and every page of the project, as a user who scrolls to the end would. */
  async loadProject(projectId: string) {
    const { account } = this;
    const options = getItemListOptions(account, projectId, {});
    await account.syncProject(projectId);
    while ((await account.queryClient.ensureQueryData(options)).nextCursor) {
      await fetchNextItemPage(account, projectId, {});
    }
  }

  private async openAccount() {
    this.process = { isKilled: false };
    const services = {
      apiUrl: getServerUrl(),
      httpAdapter: this.createAdapter(this.process),
      keyValueStorage: this.storage,
      cacheStorage: this.cacheStorage,
      fileStorage: undefined,
      createId: randomUUID,
    };
    this.account = await Account.open(this.user, services, () => {
      throw new Error('the server ended the session');
    });
    this.actions = createItemActions(this.account);
  }

  private createAdapter(process: { isKilled: boolean }): AxiosAdapter {
    return async (config) => {
      if (process.isKilled || !this.isConnected) throw new AxiosError('Network Error');
      const fault = this.getNextFault();
      this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
      const createError = (status: number) =>
        new AxiosError(fault, undefined, config, undefined, { status, headers: {}, config });

      if (fault === 'lostRequest') throw createError(0);
      if (fault === 'status503') throw createError(503);
      const response = await sendOverHttp({ ...config, proxy: false, signal: undefined });
      if (fault === 'lostResponse' || process.isKilled) throw createError(0);
      if (fault === 'status502AfterCommit') throw createError(502);
      return response;
    };
  }
}
