import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { getData, withId, type Account } from '../../dev/demo/Account';
import type { CreateQuickNoteRequest, QuickNote } from '../../src/api/schema.gen';
import { createAccount } from './accounts';
import { getServerUrl } from './environment';
import { openProject, openTab } from './navigation';

export function createNote(
  author: Account,
  project: { id: string },
  body: CreateQuickNoteRequest,
): Promise<QuickNote> {
  return getData(author.api.POST('/projects/{id}/quick-notes', { ...withId(project), body }));
}

/** Creates Ana, her project "Spring Fair" and its note "Handbook". */
export async function createHandbook(fields: CreateQuickNoteRequest) {
  const ana = await createAccount('Ana Moreno');
  const project = await ana.createProject({ name: 'Spring Fair' });
  const note = await createNote(ana, project, { title: 'Handbook', ...fields });
  return { ana, project, note };
}

export function getNote(account: Account, note: { id: string }): Promise<QuickNote> {
  return getData(account.api.GET('/quick-notes/{id}', withId(note)));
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

export async function pasteHtml(noteText: Locator, html: string) {
  await noteText.click();
  await noteText.evaluate((element, clipboardHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', clipboardHtml);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, html);
}
