import type { QuickNoteContent, SharedNote } from '../../src/api/schema.gen';
import {
  appendEdit,
  mergeNoteEdit,
  mergeNoteEdits,
  type NoteEdit,
} from '../../src/utils/quickNotes/mergeNoteEdit';
import { getLimitMessage } from '../../src/utils/quickNotes/noteLimits';
import { hasStatus, type SharedNoteApi } from './sharedNoteApi';

/** A visitor's view of a shared note: what the server last said, and their unsaved edits. */
export class SharedNoteSession {
  /**
   * The edit that the server may have stored without our knowing. It is resent alone: combined
   * with later typing, it would conflict with its own stored copy.
   */
  private sentEdit: NoteEdit | undefined;
  private unsentEdits: NoteEdit[];

  constructor(
    private readonly api: SharedNoteApi,
    private note: SharedNote,
    unsavedEdits: NoteEdit[] = [],
  ) {
    [this.sentEdit, ...this.unsentEdits] = unsavedEdits;
  }

  get canEdit(): boolean {
    return this.note.canEdit;
  }

  get unsavedEdits(): NoteEdit[] {
    return this.sentEdit ? [this.sentEdit, ...this.unsentEdits] : this.unsentEdits;
  }

  getContent(): QuickNoteContent {
    return mergeNoteEdits(this.unsavedEdits, this.getStoredContent());
  }

  addEdit(edit: NoteEdit): void {
    this.unsentEdits = appendEdit(this.unsentEdits, edit);
  }

  discardEdits(): void {
    this.sentEdit = undefined;
    this.unsentEdits = [];
  }

  /** Saves the unsaved edits, or fetches other people's. Calls must not overlap. */
  async synchronize(): Promise<void> {
    if (this.canEdit && this.unsavedEdits.length > 0 && !getLimitMessage(this.getContent())) {
      return this.save();
    }
    const status = await this.api.getStatus();
    const isCurrent = status.version === this.note.version;
    this.note = isCurrent ? { ...this.note, ...status } : await this.api.getNote();
  }

  private getStoredContent(): QuickNoteContent {
    return { title: this.note.title, contentHtml: this.note.contentHtml };
  }

  private async save(): Promise<void> {
    if (!this.sentEdit) {
      this.sentEdit = { base: this.getStoredContent(), content: this.getContent() };
      this.unsentEdits = [];
    }
    try {
      const content = mergeNoteEdit(this.sentEdit, this.note);
      this.note = await this.api.updateNote({ ...content, version: this.note.version });
      this.sentEdit = undefined;
    } catch (error) {
      if (hasStatus(error, 413, 422)) {
        // The next save includes whatever the visitor does to shorten the note.
        this.unsentEdits = this.unsavedEdits;
        this.sentEdit = undefined;
      }
      if (!hasStatus(error, 403, 409)) throw error;
      this.note = await this.api.getNote();
      if (this.canEdit) await this.save();
    }
  }
}
