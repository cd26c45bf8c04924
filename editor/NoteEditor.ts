import { Editor } from '@tiptap/core';

import type { QuickNoteContent } from '../src/api/schema.gen';
import { isSameContent, type NoteEdit } from '../src/utils/quickNotes/mergeNoteEdit';
import { applyRemoteHtml } from './applyRemoteHtml';
import { createConflictNotice } from './conflictNotice';
import { createElement } from './dom';
import { noteExtensions } from './extensions';
import { createLinkForm, createLinkPreview } from './linkBar';
import { createClipboardParser } from './paste/clipboardParser';
import { createImageNotice } from './paste/imageNotice';
import { convertWordLists } from './paste/wordLists';
import { TitleField } from './TitleField';
import { createToolbar } from './toolbar';

interface NoteEditorListeners {
  onEdit: (edit: NoteEdit) => void;
  onOpenLink: (url: string) => void;
}

/** The title, text and toolbar of a note. It stores nothing: its host saves and merges. */
export class NoteEditor {
  readonly element: HTMLElement;
  private readonly editor: Editor;
  private readonly titleField: TitleField;
  /** The content last shown or reported, which is the base of the next edit. */
  private content: QuickNoteContent | undefined;

  constructor(private readonly listeners: NoteEditorListeners) {
    this.titleField = new TitleField(
      () => this.reportEdit({ title: this.titleField.getValue() }),
      () => this.focusTextStart(),
    );
    const article = createElement('article', {}, [this.titleField.element]);
    article.addEventListener('click', (event) => this.openClickedLink(event));
    this.editor = this.createEditor(article);

    const linkForm = createLinkForm(this.editor);
    this.element = createElement('div', { className: 'note' }, [
      createElement('div', { className: 'note-controls' }, [
        createToolbar(this.editor, linkForm.open),
        linkForm.element,
        createLinkPreview(this.editor, listeners.onOpenLink, linkForm.open),
        createImageNotice(this.editor),
      ]),
      createConflictNotice(this.editor),
      createElement('div', { className: 'note-scroller' }, [article]),
    ]);
    this.setEditable(false);
  }

  /** Shows `content`, which must include every edit reported so far. */
  showContent({ title, contentHtml }: QuickNoteContent): void {
    if (contentHtml !== this.content?.contentHtml) applyRemoteHtml(this.editor, contentHtml);
    this.titleField.setValue(title);
    this.content = { title, contentHtml };
  }

  setEditable(isEditable: boolean): void {
    if (isEditable === this.editor.isEditable) return;
    this.editor.setEditable(isEditable, false);
    this.editor.view.dom.ariaReadOnly = String(!isEditable);
    this.element.classList.toggle('read-only', !isEditable);
    // Redraws the placeholder, which depends on the mode.
    this.editor.view.dispatch(this.editor.state.tr);
  }

  focusTitle(): void {
    this.titleField.focus();
  }

  /** Brings the caret back into view, for example after the keyboard has opened. */
  scrollToCaret(): void {
    if (this.editor.isFocused) this.editor.commands.scrollIntoView();
  }

  private createEditor(element: HTMLElement): Editor {
    const editor = new Editor({
      element,
      extensions: noteExtensions,
      // The share page's Content-Security-Policy forbids inline style sheets.
      injectCSS: false,
      // The other rules read pasted text as Markdown, and would drop the asterisks of 2 * 3 * 4.
      enablePasteRules: ['link'],
      onUpdate: ({ transaction }) => {
        // Remote changes and the initial block IDs stay out of the history, and are not edits.
        if (transaction.getMeta('addToHistory') === false) return;
        this.reportEdit({ contentHtml: editor.getHTML() });
      },
    });
    editor.setOptions({
      editorProps: {
        attributes: {
          class: 'note-content',
          role: 'textbox',
          'aria-label': 'Note text',
          'aria-multiline': 'true',
        },
        transformPastedHTML: convertWordLists,
        clipboardParser: createClipboardParser(editor.schema),
        scrollMargin: 32,
        scrollThreshold: 32,
      },
    });
    return editor;
  }

  private focusTextStart(): void {
    this.editor.commands.focus('start');
    // The command focuses on the next frame, which would leave a fast keystroke in the title.
    this.editor.view.focus();
  }

  private reportEdit(change: Partial<QuickNoteContent>): void {
    const base = this.content;
    if (!base) return;
    const content = { ...base, ...change };
    this.content = content;
    if (!isSameContent(base, content)) this.listeners.onEdit({ base, content });
  }

  private openClickedLink(event: MouseEvent): void {
    const link = event.target instanceof Element ? event.target.closest('a') : null;
    if (!link) return;
    event.preventDefault();
    if (!this.editor.isEditable || event.metaKey || event.ctrlKey) {
      this.listeners.onOpenLink(link.href);
    }
  }
}
