import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageChange } from '../../services/storage';
import { createSerialExecutor } from '../../utils/createSerialExecutor';
import type { SyncStatus } from '../syncStatus';

export type CacheTable = 'item' | 'query' | 'cursor' | 'draft';

/**
 * Writes changed cache rows in atomic batches, so that a stored feed cursor is never ahead of the
 * stored items. Rows of a failed batch are written with the next one.
 */
export class CacheWriter {
  private dirtyRows = new Map<string, unknown>();
  private isFlushScheduled = false;
  private isStopped = false;
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly status: StoreApi<SyncStatus>,
  ) {}

  /** Schedules `row` to be stored; undefined removes it. */
  setRow(table: CacheTable, id: string, row: unknown): void {
    if (this.isStopped) return;
    this.dirtyRows.set(`${this.keyPrefix}${table}/${id}`, row);
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    void this.flush();
  }

  /** Resolves when the rows set so far are stored, or when that failed and was reported. */
  flush(): Promise<void> {
    return this.runSerially(() => this.writeDirtyRows());
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.flush();
  }

  private async writeDirtyRows(): Promise<void> {
    this.isFlushScheduled = false;
    const rows = this.dirtyRows;
    if (rows.size === 0) return;
    this.dirtyRows = new Map();
    try {
      await this.storage.writeBatch(
        [...rows].map(([key, row]): StorageChange => [
          key,
          row === undefined ? null : JSON.stringify(row),
        ]),
      );
      if (this.status.getState().storageProblem === 'full') {
        this.status.setState({ storageProblem: null });
      }
    } catch {
      this.dirtyRows = new Map([...rows, ...this.dirtyRows]);
      this.status.setState({ storageProblem: 'full' });
    }
  }
}
