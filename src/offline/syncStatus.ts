import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStatus {
  /** What the device reports. It can be true while the server is unreachable. */
  isConnected: boolean;
  /** Whether the last request got a response. */
  isServerReachable: boolean;
  storageProblem: 'full' | 'unreadable' | null;
  /** The last message about a change that was saved only in part. */
  notice: { message: string } | null;
}

export function createSyncStatusStore(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    isConnected: true,
    isServerReachable: true,
    storageProblem: null,
    notice: null,
  }));
}

export function isOnline({ isConnected, isServerReachable }: SyncStatus): boolean {
  return isConnected && isServerReachable;
}
