import { expect, type Locator, type Page } from '@playwright/test';

import type { CreateItemRequest } from '../../src/api/schema.gen';
import { createAccount } from './accounts';
import { openProject } from './navigation';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const pdfFile: TestFile = {
  name: 'Plan café 会議.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** Creates Ana's private "Spring Fair" with Luis in it, and one item assigned to him. */
export async function createSharedItem(fields: Partial<CreateItemRequest> = {}) {
  const [ana, luis] = await Promise.all([
    createAccount('Ana Moreno'),
    createAccount('Luis Ortega'),
  ]);
  const project = await ana.createProject({ name: 'Spring Fair' }, [luis]);
  const item = await ana.createItem(project, {
    title: 'Book the hall',
    assigneeIds: [luis.id],
    ...fields,
  });
  return { ana, luis, project, item };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A row's name is its title followed by its date, tags and assignees. */
export function getItemRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function openItem(page: Page, title: string) {
  await getItemRow(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function openItemInProject(page: Page, title = 'Book the hall') {
  await openProject(page, 'Spring Fair');
  await openItem(page, title);
}

export async function openNewItemEditor(page: Page, type: 'Task' | 'Event' | 'Note') {
  await getButton(page, 'New Tak').click();
  await getButton(page, 'More details').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: type }).click();
}

export async function confirmDialog(page: Page, label: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
}

export async function sendComment(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(text);
  await getButton(page, 'Send').click();
}

export async function attachFiles(page: Page, files: TestFile[]) {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  await (await fileChooser).setFiles(files);
}

/** Draws a landscape in the browser, so that no image has to be stored in the repository. */
export async function createPhoto(page: Page, name: string, hue = 200): Promise<TestFile> {
  const dataUrl = await page.evaluate((skyHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = `hsl(${skyHue} 70% 75%)`;
    context.fillRect(0, 0, 1200, 900);
    context.fillStyle = '#5A9E55';
    context.fillRect(0, 560, 1200, 340);
    context.fillStyle = '#FFFFFF';
    context.fill(new Path2D('M320 680V480L600 280L880 480V680Z'));
    return canvas.toDataURL();
  }, hue);
  return { name, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

/**
 * Moves a finger by `offset` from the center of `locator`, and returns the function that lifts it.
 * A mouse would also click the element that it dragged.
 */
export async function startDrag(page: Page, locator: Locator, offset: { x: number; y: number }) {
  const stepCount = 12;
  await locator.hover();
  const box = (await locator.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const x = box.x + box.width / 2 + (offset.x * step) / stepCount;
    const y = box.y + box.height / 2 + (offset.y * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
