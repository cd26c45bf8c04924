import { getErrorMessage } from '../../api/errorMessages';
import type { FileStorage } from '../../services/storage';
import type { Account } from '../Account';
import type { MutationDefinition, MutationTarget } from './defineMutation';
import { findDependents } from './dependencies';
import type { QueueEntry } from './QueueEntry';
import { QueueSender } from './QueueSender';
import type { QueueStore } from './QueueStore';

const ORPHAN_REASON = 'What it belongs to couldn’t be saved.';
const DUPLICATE_REASON = 'Someone else had already added one with the same name.';

function markRefused(entry: QueueEntry, reason: string): QueueEntry {
  return { ...entry, status: 'refused', reason };
}

/** The durable queue through which every create and edit reaches the server, exactly once. */
export class MutationQueue {
  readonly state: QueueStore['state'];
  private readonly sender: QueueSender;
  /** Entries of this run that no request has carried. One read from storage may have been sent. */
  private readonly unsentSequences = new Set<number>();

  constructor(
    private readonly store: QueueStore,
    private readonly account: Account,
    private readonly fileStorage: FileStorage,
  ) {
    this.state = store.state;
    this.sender = new QueueSender(store, account, fileStorage, {
      onSend: (entry) => this.unsentSequences.delete(entry.sequence),
      onSuccess: (entry, response) => this.complete(entry, response),
      onFailure: (entry, error) =>
        this.recordOutcome([{ ...entry, status: 'failed', reason: getErrorMessage(error) }]),
      onRefusal: (entry, error) => this.refuse(entry, getErrorMessage(error)),
    });
  }

  get entries(): readonly QueueEntry[] {
    return this.store.entries;
  }

  /** Shows the change at once and resolves when it is stored. If it can't be, it is withdrawn. */
  async enqueue<Variables extends MutationTarget, Entity, Response>(
    definition: MutationDefinition<Variables, Entity, Response>,
    variables: NoInfer<Variables>,
  ): Promise<void> {
    const previous = this.findCoalescableEntry(definition, variables.id);
    const entry: QueueEntry = {
      sequence: this.store.takeNextSequence(),
      kind: definition.kind,
      variables:
        (previous && definition.coalesce?.(previous.variables as Variables, variables)) ??
        variables,
      idempotencyKey: this.account.createId(),
      queuedAt: new Date().toISOString(),
      status: 'pending',
    };
    const replaced = previous ? [previous] : [];

    await this.sender.lockEntry(entry.sequence, async () => {
      this.store.updateMemory([entry], replaced);
      try {
        await this.store.updateStorage([entry], replaced);
      } catch (error) {
        this.store.updateMemory(replaced, [entry]);
        throw error;
      }
      this.unsentSequences.add(entry.sequence);
    });
  }

  /** Sends what is waiting now, without waiting out a backoff. Resolves when no request runs. */
  flush(): Promise<void> {
    return this.sender.flush();
  }

  stop(): Promise<void> {
    return this.sender.stop();
  }

  describeEntry(entry: QueueEntry) {
    return this.store.getDefinition(entry).describe(entry.variables);
  }

  /** Reports whether the creation of `entityId` has yet to reach the server. */
  isUnsynced(entityId: string): boolean {
    return this.findCreateEntry(entityId) !== undefined;
  }

  /** Returns the IDs of the entities whose last queued change deletes them. */
  listDeletedIds(): string[] {
    const activeEntries = this.entries.filter(({ status }) => status !== 'refused');
    const lastEntriesById = new Map(activeEntries.map((entry) => [entry.variables.id, entry]));
    return [...lastEntriesById.values()]
      .filter((entry) => this.store.getDefinition(entry).operation === 'delete')
      .map(({ variables }) => variables.id);
  }

  /** Sends a failed entry again, and with it the entries that it blocks. */
  async retry(sequence: number): Promise<void> {
    const entry = this.store.findEntry(sequence);
    if (entry?.status === 'failed') {
      await this.recordOutcome([{ ...entry, status: 'pending', reason: undefined }]);
    }
    await this.flush();
  }

  /** Returns the entries that cannot be sent if `entry` is discarded. */
  getOrphans(entry: QueueEntry): QueueEntry[] {
    return entry.status === 'refused' ? [] : this.findDependents(entry).orphans;
  }

  /** Removes an entry, which rolls its change back, together with its orphans. */
  async discard(sequence: number): Promise<void> {
    const entry = this.store.findEntry(sequence);
    if (!entry) return;
    const removed = [entry, ...this.getOrphans(entry)];
    const { amended } = this.findDependents(entry);
    await this.sender.lockEntry(sequence, async () => {
      for (const { sequence: removedSequence } of removed) this.sender.abort(removedSequence);
      await this.store.updateStorage(amended, removed);
      this.store.updateMemory(amended, removed);
    });
    await this.deleteFiles(removed);
  }

  /** Cancels the creation of an entity that has not reached the server. */
  async discardEntity(entityId: string): Promise<void> {
    const entry = this.findCreateEntry(entityId);
    if (entry) await this.discard(entry.sequence);
  }

  private findCreateEntry(entityId: string): QueueEntry | undefined {
    return this.entries.find(
      (entry) =>
        entry.variables.id === entityId &&
        entry.status !== 'refused' &&
        this.store.getDefinition(entry).operation === 'create',
    );
  }

  private findCoalescableEntry(
    definition: Pick<MutationDefinition, 'kind' | 'coalesce'>,
    id: string,
  ) {
    if (!definition.coalesce) return undefined;
    const last = this.entries.findLast(({ variables }) => variables.id === id);
    const isCoalescable = last?.kind === definition.kind && last.status !== 'refused';
    return isCoalescable && this.unsentSequences.delete(last.sequence) ? last : undefined;
  }

  private findDependents(entry: QueueEntry, replacementId?: string) {
    return findDependents(entry, this.entries, this.store.getDefinition, replacementId);
  }

  private complete(entry: QueueEntry, response: unknown): Promise<void> {
    const savedId = this.store.getDefinition(entry).getSavedId?.(response) ?? entry.variables.id;
    if (savedId === entry.variables.id) return this.recordOutcome([], [entry]);
    // The existing entity is someone else's, so a queued rename or delete does not move to it.
    const { orphans, amended } = this.findDependents(entry, savedId);
    const refused = orphans.map((orphan) => markRefused(orphan, DUPLICATE_REASON));
    return this.recordOutcome([...refused, ...amended], [entry]);
  }

  private refuse(entry: QueueEntry, reason: string): Promise<void> {
    const { orphans, amended } = this.findDependents(entry);
    const refused = orphans.map((orphan) => markRefused(orphan, ORPHAN_REASON));
    return this.recordOutcome([markRefused(entry, reason), ...refused, ...amended]);
  }

  /** Records an outcome. If storage fails, the next start replays the entry, which is harmless. */
  private async recordOutcome(changed: QueueEntry[], removed: QueueEntry[] = []): Promise<void> {
    this.store.updateMemory(changed, removed);
    try {
      await this.store.updateStorage(changed, removed);
    } catch {
      this.account.status.setState({ storageProblem: 'full' });
      return;
    }
    await this.deleteFiles(removed);
  }

  /** A copy that cannot be deleted now is deleted at sign-out. */
  private async deleteFiles(entries: QueueEntry[]): Promise<void> {
    const uris = entries.flatMap(
      (entry) => this.store.getDefinition(entry).getFileUri?.(entry.variables) ?? [],
    );
    await Promise.allSettled(uris.map((uri) => this.fileStorage.deleteFile(uri)));
  }
}
