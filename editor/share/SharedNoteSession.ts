import type { QuickNoteContent, SharedNote } from '../../src/api/schema.gen';
import {
  appendEdit,
  isSameContent,
  mergeNoteEdit,
  mergeNoteEdits,
  type NoteEdit,
} from '../../src/utils/quickNotes/mergeNoteEdit';
import { getLimitMessage } from '../../src/utils/quickNotes/noteLimits';
import { createRandomId } from '../createRandomId';
import { EMPTY_CONTENT, extractChangedText } from './extractChangedText';
import { hasStatus, type SharedNoteApi } from './sharedNoteApi';

/** An edit that this or another tab may have saved already. It is sent alone, under its key. */
interface SentEdit extends NoteEdit {
  idempotencyKey: string;
}

/** A visitor's unsaved edits. It is stored as JSON, and outlives server updates. */
export interface Draft {
  sentEdits: SentEdit[];
  unsentEdits: NoteEdit[];
}

export const EMPTY_DRAFT: Draft = { sentEdits: [], unsentEdits: [] };

export function listEdits({ sentEdits, unsentEdits }: Draft): NoteEdit[] {
  return [...sentEdits, ...unsentEdits];
}

/** A visitor's view of a shared note: what the server last said, and their unsaved edits. */
export class SharedNoteSession {
  /** `note` is undefined while the link does not work. */
  constructor(
    private readonly api: SharedNoteApi,
    private note: SharedNote | undefined,
    private draft: Draft,
    private readonly storeDraft: (draft: Draft) => void,
  ) {}

  get hasNote(): boolean {
    return this.note !== undefined;
  }

  get canEdit(): boolean {
    return this.note?.canEdit ?? false;
  }

  get hasUnsavedEdits(): boolean {
    return listEdits(this.draft).length > 0;
  }

  /** Without the note, returns only what the visitor wrote. */
  getContent(): QuickNoteContent {
    const edits = listEdits(this.draft);
    return this.note ? mergeNoteEdits(edits, this.note) : extractChangedText(edits);
  }

  addEdit(edit: NoteEdit): void {
    this.updateDraft({ unsentEdits: appendEdit(this.draft.unsentEdits, edit) });
  }

  discardEdits(): void {
    this.updateDraft(EMPTY_DRAFT);
  }

  /**
   * Combines the unsent edits into one with an idempotency key. Any tab that has a copy of the draft
   * from then on sends that key, so the server applies the edit once.
   */
  assignIdempotencyKey(): void {
    const { sentEdits, unsentEdits } = this.draft;
    if (!this.note || unsentEdits.length === 0) return;
    const { title, contentHtml } = mergeNoteEdits(sentEdits, this.note);
    const base = { title, contentHtml };
    const content = mergeNoteEdits(unsentEdits, base);
    if (getLimitMessage(content)) return;
    const edit = { base, content, idempotencyKey: createRandomId() };
    this.updateDraft({ sentEdits: [...sentEdits, edit], unsentEdits: [] });
  }

  /** Saves the unsaved edits, or fetches other people's. Calls must not overlap. */
  async synchronize(): Promise<void> {
    try {
      if (this.note?.canEdit && this.hasUnsavedEdits && !getLimitMessage(this.getContent())) {
        await this.saveEdits(this.note);
      } else {
        await this.refreshNote();
      }
    } catch (error) {
      if (hasStatus(error, 404)) this.removeNote();
      throw error;
    }
  }

  private updateDraft(change: Partial<Draft>): void {
    this.draft = { ...this.draft, ...change };
    this.storeDraft(this.draft);
  }

  private async refreshNote(): Promise<void> {
    const status = await this.api.getStatus();
    this.note =
      status.version === this.note?.version
        ? { ...this.note, ...status }
        : await this.api.getNote();
  }

  /** Each edit holds the whole note, so the draft is reduced to what the visitor wrote. */
  private removeNote(): void {
    this.note = undefined;
    if (listEdits(this.draft).every(({ base }) => isSameContent(base, EMPTY_CONTENT))) return;
    const content = this.getContent();
    const hasText = !isSameContent(content, EMPTY_CONTENT);
    this.updateDraft({
      sentEdits: [],
      unsentEdits: hasText ? [{ base: EMPTY_CONTENT, content }] : [],
    });
  }

  private async saveEdits(note: SharedNote): Promise<void> {
    if (this.draft.sentEdits.length === 0) this.assignIdempotencyKey();
    const [edit] = this.draft.sentEdits;
    if (!edit) return;
    try {
      const body = { ...mergeNoteEdit(edit, note), version: note.version };
      this.note = await this.api.updateNote(body, edit.idempotencyKey);
      this.updateDraft({ sentEdits: this.draft.sentEdits.filter((other) => other !== edit) });
    } catch (error) {
      if (hasStatus(error, 403, 409)) this.note = await this.api.getNote();
      if (hasStatus(error, 409)) return this.synchronize();
      if (!this.canEdit) return;
      // The content was refused, by a proxy if with 403. The next save includes its correction.
      if (hasStatus(error, 403, 413, 422)) {
        this.updateDraft({ sentEdits: [], unsentEdits: listEdits(this.draft) });
      }
      throw error;
    }
  }
}
