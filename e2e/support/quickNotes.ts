import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { getData, createIdParams, type Account } from '../../dev/demo/Account';
import type { CreateQuickNoteRequest, QuickNote } from '../../src/api/schema.gen';
import { createAccount } from './accounts';
import { getServerUrl } from './environment';
import { openProject, openTab } from './navigation';

export function createNote(
  author: Account,
  project: { id: string },
  body: CreateQuickNoteRequest,
): Promise<QuickNote> {
  return getData(
    author.api.POST('/projects/{id}/quick-notes', { ...createIdParams(project), body }),
  );
}

/** Creates Ana, her project "Spring Fair" and its note "Handbook". */
export async function createHandbook(fields: CreateQuickNoteRequest) {
  const ana = await createAccount('Ana Moreno');
  const project = await ana.createProject({ name: 'Spring Fair' });
  const note = await createNote(ana, project, { title: 'Handbook', ...fields });
  return { ana, project, note };
}

export function getNote(account: Account, note: { id: string }): Promise<QuickNote> {
  return getData(account.api.GET('/quick-notes/{id}', createIdParams(note)));
}

export function getShareUrl(note: QuickNote): string {
  return `${getServerUrl()}/n/${note.shareToken}`;
}

export async function openNoteList(phone: Page, projectName = 'Spring Fair') {
  await openProject(phone, projectName);
  await openTab(phone, 'Quick notes');
}

export function getEditorFrame(phone: Page): FrameLocator {
  return phone.locator('iframe[title="Note editor"]').last().contentFrame();
}

export function getNoteText(editor: Page | FrameLocator): Locator {
  return editor.getByRole('textbox', { name: 'Note text' });
}

/** Opens a note from the list, and returns its editor. */
export async function openNote(phone: Page, title = 'Handbook'): Promise<FrameLocator> {
  await phone.getByRole('button', { name: title }).click();
  const editor = getEditorFrame(phone);
  await expect(getNoteText(editor)).toBeVisible();
  return editor;
}

/** Puts the caret at the end of the line that contains `text`. */
export async function moveCaretAfter(editor: Page | FrameLocator, text: string) {
  await getNoteText(editor).getByText(text).click();
  await getNoteText(editor).press('End');
}

/** Pastes at the caret. `type` is text/html, text/plain, or the media type of a file. */
export async function pasteContent(noteText: Locator, content: string, type = 'text/html') {
  await noteText.evaluate(
    (element, clipboard) => {
      const clipboardData = new DataTransfer();
      if (clipboard.type.startsWith('text/'))
        clipboardData.setData(clipboard.type, clipboard.content);
      else clipboardData.items.add(new File([clipboard.content], 'file', { type: clipboard.type }));
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    { content, type },
  );
}

/** Opens the share page of a new note that anyone with the link can edit. */
export async function openEditableNote(page: Page, contentHtml = '') {
  const { ana, note } = await createHandbook({ viewScope: 'link', editScope: 'link', contentHtml });
  await page.goto(getShareUrl(note));
  async function waitForSavedHtml() {
    await expect(page.getByRole('status')).toHaveText('All changes saved');
    return (await getNote(ana, note)).contentHtml.replace(/ data-id="\w+"/g, '');
  }
  return { ana, note, waitForSavedHtml };
}
