import { createStore } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Session, User } from '../api/schema.gen';
import { Account, getAccountKeyPrefix } from '../offline/Account';
import { startAlerts } from '../offline/alerts/startAlerts';
import { startPruningAttachments } from '../offline/cache/startPruningAttachments';
import { startSync } from '../offline/sync/startSync';
import type { DataServices } from '../services/dataServices';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { parseJson } from '../utils/parseJson';
import { hideSnackbar } from './snackbar';

export const SESSION_STORAGE_KEY = 'session';

/** Replaces the stored session until the account's data is erased, so that a start can resume. */
interface PendingSignOut {
  signedOutUserId: string;
}

export interface SessionState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  account: Account | null;
  user: User | null;
  /** Set when the server ended the session. That account's queue waits for its next sign-in. */
  expiredEmail: string | null;
}

/** Holds the session in secure storage, and opens and closes its account. */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({
    loadStatus: 'loading',
    account: null,
    user: null,
    expiredEmail: null,
  }));
  readonly anonymousApi: ApiClient;
  private readonly runSerially = createSerialExecutor();
  /** Outlives an expiry, so that a sign-out after deleting the account still erases its data. */
  private session?: Session;
  private stopBackgroundWork?: () => Promise<void>;

  constructor(private readonly services: DataServices) {
    this.anonymousApi = createApiClient(services);
  }

  readonly load = (): Promise<void> =>
    this.runSerially(async () => {
      try {
        const json = await this.services.secureStorage.getItem(SESSION_STORAGE_KEY);
        const stored = parseJson<Session | PendingSignOut>(json);
        if (!stored) await this.eraseCachedData();
        else if ('token' in stored) await this.openAccount(stored);
        // A failure must not keep the user from signing in.
        else await this.finishSignOut(stored).catch(() => undefined);
        this.state.setState({ loadStatus: 'loaded' });
      } catch {
        this.state.setState({ loadStatus: 'failed' });
      }
    });

  readonly close = (): Promise<void> => this.runSerially(() => this.closeAccount());

  readonly signIn = (session: Session): Promise<void> =>
    this.runSerially(async () => {
      await this.closeAccount();
      await this.storeSession(session);
      await this.openAccount(session);
    });

  readonly updateUser = (user: User): Promise<void> =>
    this.runSerially(async () => {
      const { account } = this.state.getState();
      if (!this.session || account?.userId !== user.id) return;
      if (JSON.stringify(user) === JSON.stringify(account.user)) return;
      account.user = user;
      this.state.setState({ user });
      await this.storeSession({ ...this.session, user });
    });

  /** Works offline too: the token is then deleted here and expires on the server. */
  readonly signOut = (): Promise<void> =>
    this.runSerially(async () => {
      const { session, services } = this;
      if (!session) return;
      const pendingSignOut: PendingSignOut = { signedOutUserId: session.user.id };
      await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(pendingSignOut));
      this.session = undefined;
      await this.closeAccount();
      createApiClient({ ...services, token: session.token })
        .post('/auth/sign-out')
        .catch(() => undefined);
      await this.finishSignOut(pendingSignOut);
    });

  private async finishSignOut({ signedOutUserId }: PendingSignOut): Promise<void> {
    const { keyValueStorage, fileStorage, secureStorage } = this.services;
    await Promise.all([
      keyValueStorage.removeEntries(getAccountKeyPrefix(signedOutUserId)),
      fileStorage.deleteUserFiles(signedOutUserId),
      this.eraseCachedData(),
    ]);
    await secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  /** Keeps the queue and erases the cache, since the session may have been revoked on purpose. */
  private expireSession({ token, user }: Session): Promise<void> {
    return this.runSerially(async () => {
      if (this.session?.token !== token || !this.state.getState().account) return;
      await this.closeAccount(user.email);
      await this.services.secureStorage.removeItem(SESSION_STORAGE_KEY);
      await this.eraseCachedData();
    });
  }

  /**
   * Erases the cache, the downloads, the alerts and the push registration. Each start without a
   * session repeats it, since it may have failed or been interrupted.
   */
  private async eraseCachedData(): Promise<void> {
    const { push, cacheStorage, attachmentCache, fileStorage } = this.services;
    void push.unregister();
    await Promise.allSettled([
      cacheStorage.removeEntries(''),
      attachmentCache.retainFiles(new Set()),
      fileStorage.deleteOpenedFile(),
    ]);
  }

  private storeSession(session: Session): Promise<void> {
    this.session = session;
    return this.services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  private async openAccount(session: Session): Promise<void> {
    const { services } = this;
    const onSessionEnd = () => void this.expireSession(session);
    const account = await Account.open(session, services, onSessionEnd);
    this.session = session;
    const alerts = startAlerts(account, services);
    const stopSync = startSync(account, {
      token: session.token,
      services,
      onAlert: alerts.showAlert,
      onSessionEnd,
    });
    const stopPruning = startPruningAttachments(account.queryClient, services.attachmentCache);
    this.stopBackgroundWork = () => {
      stopSync();
      stopPruning();
      return alerts.stop();
    };
    this.state.setState({ account, user: session.user, expiredEmail: null });
  }

  private async closeAccount(expiredEmail: string | null = null): Promise<void> {
    const { account } = this.state.getState();
    // A snackbar can name one of the account's items, and its Undo would write to the queue.
    if (account) hideSnackbar();
    this.state.setState({ account: null, user: null, expiredEmail });
    await this.stopBackgroundWork?.();
    this.stopBackgroundWork = undefined;
    await account?.close();
  }
}
