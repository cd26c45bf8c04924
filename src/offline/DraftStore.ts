import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/storage';
import { parseJson } from '../utils/parseJson';
import type { CacheWriter } from './cache/CacheWriter';
import type { MutationDescription } from './queue/defineMutation';

/** What Pending changes shows for a draft. */
export interface DraftDescription extends MutationDescription {
  projectId?: string;
  itemId?: string;
  /** The screen whose form restores the draft as it opens. */
  route?: { name: string; params: object };
}

export interface Draft extends DraftDescription {
  key: string;
  /** Stored as JSON, and outlives app updates. */
  value: unknown;
  editedAt: string;
}

export interface DraftState {
  drafts: readonly Draft[];
  /** Has one element for each mounted form. */
  openKeys: readonly string[];
}

/** Holds the unsaved input of one account's forms, in a zustand store and one storage row each. */
export class DraftStore {
  readonly state;
  private isStopped = false;

  static async load(storage: KeyValueStorage, accountKeyPrefix: string): Promise<Draft[]> {
    const entries = await storage.getEntries(`${accountKeyPrefix}draft/`);
    return entries.flatMap(([, value]) => parseJson<Draft>(value) ?? []);
  }

  constructor(
    drafts: Draft[],
    private readonly writer: CacheWriter,
  ) {
    this.state = createStore<DraftState>(() => ({ drafts, openKeys: [] }));
  }

  find(key: string): Draft | undefined {
    return this.state.getState().drafts.find((draft) => draft.key === key);
  }

  save(key: string, value: unknown, description: DraftDescription): void {
    const draft = { ...description, key, value, editedAt: new Date().toISOString() };
    this.state.setState({ drafts: [...this.listOtherDrafts(key), draft] });
    if (!this.isStopped) this.writer.setRow('draft', key, draft);
  }

  remove(key: string): void {
    if (!this.find(key)) return;
    this.state.setState({ drafts: this.listOtherDrafts(key) });
    this.writer.setRow('draft', key, undefined);
  }

  /** Records that a form shows the draft, until the returned function is called. */
  markOpen(key: string): () => void {
    this.state.setState(({ openKeys }) => ({ openKeys: [...openKeys, key] }));
    return () =>
      this.state.setState(({ openKeys }) => ({
        openKeys: openKeys.filter((_, index) => index !== openKeys.indexOf(key)),
      }));
  }

  /**
   * Stores what is pending. A later `save` is not stored, so no text can follow a sign-out. A later
   * `remove` is, since a form may still be moving its draft to the queue.
   */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.writer.flush();
  }

  private listOtherDrafts(key: string): Draft[] {
    return this.state.getState().drafts.filter((draft) => draft.key !== key);
  }
}
