import type { QuickNoteContent, SharedNote } from '../../src/api/schema.gen';
import {
  appendEdit,
  mergeNoteEdit,
  mergeNoteEdits,
  type NoteEdit,
} from '../../src/utils/quickNotes/mergeNoteEdit';
import { getLimitMessage } from '../../src/utils/quickNotes/noteLimits';
import { createRandomId } from '../createRandomId';
import { extractChangedText } from './extractChangedText';
import { hasStatus, type SharedNoteApi } from './sharedNoteApi';

/** An edit that the server may have stored without our knowing. It is resent alone, under its key. */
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

  /** Saves the unsaved edits, or fetches other people's. Calls must not overlap. */
  async synchronize(): Promise<void> {
    try {
      if (this.note?.canEdit && this.hasUnsavedEdits && !getLimitMessage(this.getContent())) {
        await this.saveEdits(this.note);
      } else {
        await this.refreshNote();
      }
    } catch (error) {
      if (hasStatus(error, 404)) this.note = undefined;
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

  /** Combines the unsent edits into one, and stores its key before a request carries it. */
  private createSentEdit({ title, contentHtml }: SharedNote): SentEdit {
    const base = { title, contentHtml };
    const content = mergeNoteEdits(this.draft.unsentEdits, base);
    const edit = { base, content, idempotencyKey: createRandomId() };
    this.updateDraft({ sentEdits: [edit], unsentEdits: [] });
    return edit;
  }

  private async saveEdits(note: SharedNote): Promise<void> {
    const edit = this.draft.sentEdits[0] ?? this.createSentEdit(note);
    try {
      const body = { ...mergeNoteEdit(edit, note), version: note.version };
      this.note = await this.api.updateNote(body, edit.idempotencyKey);
      this.updateDraft({ sentEdits: this.draft.sentEdits.slice(1) });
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
