import { ApiError, hasStatus } from '../../api/ApiError';
import type { FileStorage } from '../../services/storage';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import type { Account } from '../Account';
import { classifyError } from './classifyError';
import { Prerequisites } from './dependencies';
import type { QueueEntry } from './QueueEntry';
import type { QueueStore } from './QueueStore';

const MAX_SERVER_ERROR_COUNT = 5;
/** Conflicts that are merged and resent without a pause; later ones wait out a backoff first. */
const MAX_IMMEDIATE_RESEND_COUNT = 3;

interface SenderListener {
  onSend(entry: QueueEntry): void;
  onSuccess(entry: QueueEntry, response: unknown): Promise<void>;
  onFailure(entry: QueueEntry, error: unknown): Promise<void>;
  onRefusal(entry: QueueEntry, error: unknown): Promise<void>;
}

interface Delivery {
  sequence: number;
  controller: AbortController;
  completion: Promise<void>;
}

interface Backoff {
  sequence: number;
  timer: ReturnType<typeof setTimeout>;
}

interface FailureCounts {
  total: number;
  serverErrors: number;
  conflicts: number;
}

/** Sends entries in order within a partition. A project has one for edits and one for uploads. */
export class QueueSender {
  private readonly deliveriesByPartition = new Map<string, Delivery>();
  private readonly backoffsByPartition = new Map<string, Backoff>();
  private readonly failureCountsBySequence = new Map<number, FailureCounts>();
  private readonly lockedSequences = new Set<number>();
  private isStopped = false;

  constructor(
    private readonly store: QueueStore,
    private readonly account: Account,
    private readonly fileStorage: FileStorage,
    private readonly listener: SenderListener,
  ) {}

  /** Keeps an entry from being sent while `write` changes it in storage. */
  async lockEntry(sequence: number, write: () => Promise<void>): Promise<void> {
    this.lockedSequences.add(sequence);
    try {
      await write();
    } finally {
      this.lockedSequences.delete(sequence);
      this.startDeliveries();
    }
  }

  /** Ends the entry's running request or its backoff, so that its partition does not wait for it. */
  abort(sequence: number): void {
    for (const delivery of this.deliveriesByPartition.values()) {
      if (delivery.sequence === sequence) delivery.controller.abort();
    }
    for (const [partition, backoff] of this.backoffsByPartition) {
      if (backoff.sequence === sequence) this.endBackoff(partition);
    }
  }

  async flush(): Promise<void> {
    for (const partition of this.backoffsByPartition.keys()) this.endBackoff(partition);
    this.startDeliveries();
    while (this.deliveriesByPartition.size > 0) {
      await Promise.all(
        [...this.deliveriesByPartition.values()].map(({ completion }) => completion),
      );
    }
  }

  stop(): Promise<void> {
    this.isStopped = true;
    for (const { controller } of this.deliveriesByPartition.values()) controller.abort();
    return this.flush();
  }

  private startDeliveries(): void {
    if (this.isStopped || !this.account.status.getState().isConnected) return;
    const earlier = new Prerequisites(this.store.getDefinition);
    const busyPartitions = new Set([
      ...this.deliveriesByPartition.keys(),
      ...this.backoffsByPartition.keys(),
    ]);
    for (const entry of this.store.entries) {
      if (entry.status === 'refused') continue;
      const partition = this.getPartition(entry);
      if (
        entry.status === 'pending' &&
        !busyPartitions.has(partition) &&
        !earlier.areRequiredBy(entry)
      ) {
        busyPartitions.add(partition);
        if (!this.lockedSequences.has(entry.sequence)) this.startDelivery(partition, entry);
      }
      earlier.add(entry);
    }
    const isRetrying = this.store.entries.some(({ sequence }) => {
      const counts = this.failureCountsBySequence.get(sequence);
      return counts !== undefined && counts.total > counts.conflicts;
    });
    if (isRetrying !== this.store.state.getState().isRetrying) {
      this.store.state.setState({ isRetrying });
    }
  }

  private getPartition(entry: QueueEntry): string {
    const partitionKind = this.store.getDefinition(entry).isUpload ? 'upload' : 'edit';
    return `${partitionKind}:${entry.variables.projectId}`;
  }

  private startDelivery(partition: string, entry: QueueEntry): void {
    const controller = new AbortController();
    this.listener.onSend(entry);
    const completion = this.deliver(entry, controller.signal)
      .catch((error: unknown) =>
        controller.signal.aborted ? undefined : this.handleError(entry, error),
      )
      .finally(() => {
        this.store.setUploadProgress(entry.variables.id, undefined);
        this.deliveriesByPartition.delete(partition);
        this.startDeliveries();
      });
    this.deliveriesByPartition.set(partition, { sequence: entry.sequence, controller, completion });
  }

  private async deliver(entry: QueueEntry, signal: AbortSignal): Promise<void> {
    const definition = this.store.getDefinition(entry);
    const api = this.account.api.withIdempotencyKey(entry.idempotencyKey, signal);
    const wasProjectLost = this.account.feed.watchProjectLoss(entry.variables.projectId);
    let response: unknown;
    try {
      response = await definition.send(api, entry.variables, {
        account: this.account,
        fileStorage: this.fileStorage,
        onUploadProgress: (fraction) => this.store.setUploadProgress(entry.variables.id, fraction),
      });
    } catch (error) {
      if (hasStatus(error, 409) && definition.resolveConflict) {
        const variables = await definition.resolveConflict(
          api,
          entry.variables,
          error,
          this.account,
        );
        if (!signal.aborted) await this.requeue({ ...entry, variables });
        return;
      }
      if (classifyError(error, definition.operation) !== 'succeed') throw error;
    }
    if (this.isStopped) return;
    // Nothing would purge a response that is cached after its project was.
    if (!wasProjectLost()) await definition.commit(this.account, response, entry.variables);
    await this.account.cacheWriter.flush();
    this.failureCountsBySequence.delete(entry.sequence);
    await this.listener.onSuccess(entry, response);
  }

  /** Changed variables are a different request, so they get a new key, stored before sending. */
  private async requeue(entry: QueueEntry): Promise<void> {
    const changed = { ...entry, idempotencyKey: this.account.createId() };
    await this.store.updateStorage([changed]);
    if (this.store.findEntry(entry.sequence)) this.store.updateMemory([changed]);
    if (++this.countFailure(entry).conflicts > MAX_IMMEDIATE_RESEND_COUNT) this.startBackoff(entry);
  }

  private async handleError(entry: QueueEntry, error: unknown): Promise<void> {
    const action = classifyError(error, this.store.getDefinition(entry).operation);
    const counts = this.countFailure(entry);
    if (action === 'pause') {
      // The session has ended. The entries stay in storage for the account's next sign-in.
      this.isStopped = true;
    } else if (action === 'retry') {
      this.startBackoff(entry, error instanceof ApiError ? error.retryAfterMs : undefined);
    } else if (action === 'retryLimited' && ++counts.serverErrors < MAX_SERVER_ERROR_COUNT) {
      this.startBackoff(entry);
    } else {
      this.failureCountsBySequence.delete(entry.sequence);
      if (action === 'retryLimited') await this.listener.onFailure(entry, error);
      else await this.listener.onRefusal(entry, error);
    }
  }

  private countFailure({ sequence }: QueueEntry): FailureCounts {
    const counts = this.failureCountsBySequence.get(sequence) ?? {
      total: 0,
      serverErrors: 0,
      conflicts: 0,
    };
    counts.total += 1;
    this.failureCountsBySequence.set(sequence, counts);
    return counts;
  }

  private startBackoff(entry: QueueEntry, minimumDelayMs = 0): void {
    if (this.isStopped) return;
    const partition = this.getPartition(entry);
    const failureCount = this.failureCountsBySequence.get(entry.sequence)?.total ?? 1;
    const timer = setTimeout(
      () => {
        this.endBackoff(partition);
        this.startDeliveries();
      },
      Math.max(minimumDelayMs, getRetryDelayMs(failureCount)),
    );
    this.backoffsByPartition.set(partition, { sequence: entry.sequence, timer });
  }

  private endBackoff(partition: string): void {
    clearTimeout(this.backoffsByPartition.get(partition)?.timer);
    this.backoffsByPartition.delete(partition);
  }
}
