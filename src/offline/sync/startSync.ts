import { hasStatus } from '../../api/ApiError';
import { LiveConnection } from '../../api/LiveConnection';
import type { PushAlert, LiveMessage } from '../../api/schema.gen';
import type { DataServices } from '../../services/dataServices';
import type { Account } from '../Account';
import { queryKeys } from '../queryKeys';
import { startPrefetching } from './prefetch';

const POLL_INTERVAL_MS = 60_000;
const PROBE_DELAY_MS = 5000;

interface SyncConfig {
  token: string;
  services: Pick<DataServices, 'apiUrl' | 'connectivity' | 'createSocket'>;
  onAlert(alert: PushAlert): void;
  onSessionEnd(): void;
}

/**
 * Sends the queue and follows the server: on live messages, on reconnect, on foreground and once a
 * minute. Returns the function that stops it.
 */
export function startSync(account: Account, config: SyncConfig): () => void {
  const { token, services, onAlert, onSessionEnd } = config;
  const { queryClient, queue, feed, status } = account;
  const live = new LiveConnection({ ...services, token, onMessage: handleMessage, onSessionEnd });
  let isForeground = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMessage({ type, projectId, version, resource, alert }: LiveMessage): void {
    if (type === 'ready') flushAndRefetch();
    if (type === 'projectChanged' && projectId) feed.catchUp(projectId, version ?? Infinity);
    if (type === 'resourceChanged') void queryClient.invalidateQueries({ queryKey: [resource] });
    if (type === 'alert' && alert) onAlert(alert);
  }

  /** The refetched project list tells the feed which projects have changed. */
  function flushAndRefetch(): void {
    void queue.flush();
    void queryClient.invalidateQueries({
      predicate: (query) => query.queryKey[0] !== 'project' || query.state.status === 'error',
    });
  }

  function resumeSync(): void {
    if (isForeground && status.getState().isConnected) live.verify();
    flushAndRefetch();
  }

  function pollServer(): void {
    if (!isForeground || !status.getState().isConnected) return;
    live.verify();
    void queryClient.invalidateQueries({ queryKey: queryKeys.projects });
    void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
  }

  /** One failed request must not leave the app offline until the next poll. */
  function handleReachability(isServerReachable: boolean): void {
    clearTimeout(probeTimer);
    if (!isServerReachable) {
      probeTimer = setTimeout(pollServer, PROBE_DELAY_MS);
      return;
    }
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => hasStatus(query.state.error, 0) },
      { cancelRefetch: false },
    );
  }

  const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(pollTimer),
    () => clearTimeout(probeTimer),
    () => live.disconnect(),
    services.connectivity.subscribeToNetwork((isConnected) => {
      if (isConnected === status.getState().isConnected) return;
      status.setState({ isConnected });
      if (isConnected) resumeSync();
      else live.disconnect();
    }),
    services.connectivity.subscribeToForeground((isNowForeground) => {
      const hasReturned = isNowForeground && !isForeground;
      isForeground = isNowForeground;
      if (hasReturned) resumeSync();
      // In the background the gateway delivers alerts, and the socket would show them again.
      if (!isForeground) live.disconnect();
    }),
    status.subscribe(({ isServerReachable }, previous) => {
      if (isServerReachable !== previous.isServerReachable) handleReachability(isServerReachable);
    }),
    startPrefetching(account),
  ];
  if (status.getState().isConnected) live.verify();
  void queue.flush();

  return () => stopFunctions.forEach((stop) => stop());
}
