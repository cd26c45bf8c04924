import { createStore } from 'zustand/vanilla';

import { StorageWriteError, type KeyValueStorage } from '../../services/storage';
import { parseJson } from '../../utils/parseJson';
import type { MutationDefinition } from './defineMutation';
import { markBlockedEntries } from './dependencies';
import type { QueueEntry } from './QueueEntry';

export interface QueueState {
  /** In ascending `sequence`. */
  entries: readonly QueueEntry[];
  /** The fraction sent of each running upload, by entity ID. */
  uploadProgress: Record<string, number>;
  /** Whether an entry's request has failed and will be repeated. */
  isRetrying: boolean;
}

/** The queue's entries, in a zustand store and in one storage row each. */
export class QueueStore {
  readonly state = createStore<QueueState>(() => ({
    entries: [],
    uploadProgress: {},
    isRetrying: false,
  }));
  private readonly definitions: Map<string, MutationDefinition>;
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    definitions: MutationDefinition[],
  ) {
    this.definitions = new Map(definitions.map((definition) => [definition.kind, definition]));
  }

  get entries(): readonly QueueEntry[] {
    return this.state.getState().entries;
  }

  readonly getDefinition = ({ kind }: QueueEntry): MutationDefinition => {
    const definition = this.definitions.get(kind);
    if (!definition) throw new Error(`mutation kind ${kind} is not registered`);
    return definition;
  };

  findEntry(sequence: number): QueueEntry | undefined {
    return this.entries.find((entry) => entry.sequence === sequence);
  }

  takeNextSequence(): number {
    return ++this.lastSequence;
  }

  /** Reads the stored entries. A row that this build cannot read is skipped and left in storage. */
  async load(): Promise<void> {
    const entries: QueueEntry[] = [];
    for (const [key, value] of await this.storage.getEntries(this.keyPrefix)) {
      this.lastSequence = Math.max(this.lastSequence, Number(key.slice(this.keyPrefix.length)));
      const entry = parseJson<QueueEntry>(value);
      if (entry && this.definitions.has(entry.kind)) entries.push(entry);
    }
    this.updateMemory(entries);
  }

  updateMemory(changed: QueueEntry[], removed: QueueEntry[] = []): void {
    const bySequence = new Map(this.entries.map((entry) => [entry.sequence, entry]));
    for (const entry of changed) bySequence.set(entry.sequence, entry);
    for (const entry of removed) bySequence.delete(entry.sequence);
    const entries = [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
    this.state.setState({ entries: markBlockedEntries(entries, this.getDefinition) });
  }

  async updateStorage(changed: QueueEntry[], removed: QueueEntry[] = []): Promise<void> {
    const getKey = (entry: QueueEntry) => this.keyPrefix + entry.sequence;
    try {
      await this.storage.writeBatch([
        ...changed.map((entry): [string, string] => [getKey(entry), JSON.stringify(entry)]),
        ...removed.map((entry): [string, null] => [getKey(entry), null]),
      ]);
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  setUploadProgress(entityId: string, fraction: number | undefined): void {
    const { [entityId]: previous, ...others } = this.state.getState().uploadProgress;
    if (fraction === previous) return;
    const uploadProgress = fraction === undefined ? others : { ...others, [entityId]: fraction };
    this.state.setState({ uploadProgress });
  }
}
