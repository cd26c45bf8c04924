import type { Page } from '@playwright/test';

import { createIdParams } from '../../dev/demo/Account';
import { createAccount, createDemo, getRelativeDate } from '../support/accounts';
import { connectDropbox, openProviderPage } from '../support/connectors';
import { expect, test } from '../support/fixtures';
import {
  attachFiles,
  confirmDialog,
  createPhoto,
  createSharedItem,
  getButton,
  getItemRow,
  openItem,
  openItemInProject,
  openNewItemEditor,
  pdfFile,
  sendComment,
  startDrag,
} from '../support/items';
import { openProject, openTab, signIn } from '../support/navigation';
import { closeSheet, getChip } from '../support/planning';
import { stallRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const captureItemScreen = (page: Page, name: string) => captureScreen(page, `items/${name}`);

async function captureSheet(page: Page, buttonName: string, name: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await captureItemScreen(page, name);
  await closeSheet(page);
}

async function scrollToThreadEnd(page: Page) {
  await page.getByRole('heading', { name: 'Comments' }).hover();
  await page.mouse.wheel(0, 5000);
}

test('lists', async ({ openPhone }) => {
  const { ana } = await createDemo();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  const row = getItemRow(page, 'Pay the marquee deposit');
  await row.waitFor();
  await captureItemScreen(page, 'list');

  const endDrag = await startDrag(page, row, { x: 150, y: 0 });
  await captureItemScreen(page, 'list-swipe');
  await endDrag();
  await captureItemScreen(page, 'list-undo');
  await getButton(page, 'Undo').click();

  await getChip(page, 'Done').click();
  await captureItemScreen(page, 'list-done');
  await openItem(page, 'Agree the budget');
  await captureItemScreen(page, 'detail-done');
  await getButton(page, 'Back').click();

  await openTab(page, 'People');
  await getButton(page, 'Luis Ortega, all assigned Taks').click();
  await captureItemScreen(page, 'assigned');
});

test('list states', async ({ openPhone }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone();
  const failRequests = await stallRequests(page, '**/items?*');
  await signIn(page, ana);
  await openProject(page, 'Spring Fair');
  await captureItemScreen(page, 'list-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureItemScreen(page, 'list-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await captureItemScreen(page, 'list-empty');

  const item = await ana.createItem(project, { title: 'Book the hall', status: 'completed' });
  await page.getByText('All caught up').waitFor();
  await captureItemScreen(page, 'list-caught-up');
  await getChip(page, 'Notes').click();
  await captureItemScreen(page, 'list-no-matches');

  await getButton(page, 'Project menu').click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await captureItemScreen(page, 'deleted-empty');
  await ana.api.DELETE('/items/{id}', createIdParams(item));
  await getButton(page, 'Restore Book the hall').waitFor();
  await captureItemScreen(page, 'deleted');
});

test('a pinned note', async ({ openPhone }) => {
  const { ana, project, page } = await connectDropbox(openPhone);
  await ana.createItem(project, { title: 'Book the hall', dueAt: getRelativeDate(3, '17:00') });
  await ana.createItem(project, { title: 'Hire a van' });
  await openProject(page, 'Spring Fair');
  const folder = await openProviderPage(page, 'dropbox', `/Work/Spring Fair of ${ana.email}`);
  await folder.getByLabel('File', { exact: true }).setInputFiles(pdfFile);
  await folder.getByRole('button', { name: 'Add file' }).click();
  await page.bringToFront();
  await getItemRow(page, 'Dropbox inbox').getByLabel('1 attachment').waitFor();
  await captureItemScreen(page, 'list-pinned');
});

test('a reminder without a date', async ({ openPhone }) => {
  const { ana, item } = await createSharedItem({ dueAt: getRelativeDate(3, '17:00') });
  await ana.api.POST('/items/{id}/reminders', {
    params: { path: { id: item.id } },
    body: { audience: 'me', offsetMinutes: 60 },
  });
  await ana.updateItem(item, { dueAt: null });
  const page = await openPhone(ana);
  await openItemInProject(page);
  await page.getByText('Off until there is a date').waitFor();
  await captureItemScreen(page, 'detail-reminder-off');
});

test('detail and pickers', async ({ openPhone }) => {
  const { ana } = await createDemo();
  const page = await openPhone(ana);
  await openItemInProject(page, 'Confirm the stall layout');
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('button', { name: 'Tomorrow morning' }).click();
  await attachFiles(page, [{ ...pdfFile, name: 'Layout v3.pdf' }]);
  await page.getByText('Layout v3.pdf').waitFor();
  await expect(page.getByText('Pending')).toHaveCount(0);
  await getButton(page, 'Mark complete').scrollIntoViewIfNeeded();
  await captureItemScreen(page, 'detail');

  await captureSheet(page, 'Date:', 'picker-date');
  await captureSheet(page, 'Assigned to', 'picker-assignees');
  await captureSheet(page, 'Tags:', 'picker-tags');
  await captureSheet(page, 'For you', 'picker-reminders');
  await captureSheet(page, 'Attach a file', 'picker-attachments');
  await getButton(page, 'Repeat: Never').click();
  await captureItemScreen(page, 'picker-repeat');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureItemScreen(page, 'picker-repeat-custom');
  await getButton(page, 'Done').click();
  await captureSheet(page, 'Edit Mark the fire lane', 'checklist-step');

  await page.getByRole('textbox', { name: 'Write a comment' }).pressSequentially('Thanks @');
  await scrollToThreadEnd(page);
  await captureItemScreen(page, 'thread-mention');
  await page.getByRole('textbox', { name: 'Write a comment' }).clear();
  await captureSheet(page, 'Options for Ana', 'thread-menu');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete task').click();
  await captureItemScreen(page, 'detail-delete');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'Back').click();
  await openItem(page, 'Parking rules from the school');
  await captureItemScreen(page, 'detail-note');
});

test('editor', async ({ openPhone }) => {
  const { ana } = await createSharedItem({ body: 'Ask for the side room too.' });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openNewItemEditor(page, 'Task');
  await captureItemScreen(page, 'editor-new');

  await page.getByRole('radio', { name: 'Event' }).click();
  await page.getByLabel('Start time').fill('10:00');
  await page.getByLabel('End time').fill('09:00');
  await attachFiles(page, [pdfFile, { ...pdfFile, name: 'setup.exe' }]);
  await getButton(page, 'Save').click();
  await captureItemScreen(page, 'editor-errors');
  await getButton(page, 'Cancel').click();
  await captureItemScreen(page, 'editor-discard');
  await confirmDialog(page, 'Discard');

  await openItem(page, 'Book the hall');
  await getButton(page, 'Edit').click();
  await captureItemScreen(page, 'editor-existing');
});

test('photos, conflicts, offline and permissions', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  await ana.updateItem(item, { body: 'Ask for the side room.', baseBody: '' });
  await luis.updateItem(item, { body: 'Rates: example.com/hall', baseBody: '' });
  await ana.updateItem(item, { dueAt: getRelativeDate(-1, '12:00') });
  const page = await openPhone(luis);
  await openItemInProject(page);
  await attachFiles(page, [
    await createPhoto(page, 'Hall.png'),
    await createPhoto(page, 'Dusk.png', 20),
  ]);
  await expect.poll(async () => (await ana.getItem(item)).attachmentCount).toBe(2);
  await captureItemScreen(page, 'detail-photos');
  await getButton(page, 'View Hall.png').click();
  await captureItemScreen(page, 'photo-viewer');
  await getButton(page, 'Back').click();
  await captureSheet(page, 'More actions', 'detail-no-permission');

  await page.context().grantPermissions([]);
  await getButton(page, 'Attach a file').click();
  await getButton(page, 'Take a photo').click();
  await captureItemScreen(page, 'camera-denied');
  await confirmDialog(page, 'Not now');

  await page.context().setOffline(true);
  await attachFiles(page, [pdfFile]);
  await sendComment(page, 'The caretaker has the keys.');
  await captureItemScreen(page, 'thread-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);

  await ana.api.DELETE('/items/{id}', createIdParams(item));
  await page.getByText('This Tak isn’t available').waitFor();
  await captureItemScreen(page, 'detail-gone');
});

test('a photo that is gone from the server', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  const senderPage = await openPhone(ana);
  await openItemInProject(senderPage);
  await attachFiles(senderPage, [await createPhoto(senderPage, 'Hall.png')]);
  await expect.poll(async () => (await ana.getItem(item)).attachmentCount).toBe(1);
  const page = await openPhone(luis);
  await page.route('**/attachments/*/content', (route) =>
    route.fulfill({ status: 404, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openItemInProject(page);

  await getButton(page, 'View Hall.png').click();
  await page.getByText('It was deleted, or you no longer have access to it.').waitFor();
  await captureItemScreen(page, 'photo-download-failed');
});

test('drafts', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  const page = await openPhone(luis);
  await openItemInProject(page);
  await page.getByRole('textbox', { name: 'New step' }).fill('Ask about the side room');
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('The caretaker has the keys.');

  await ana.api.DELETE('/items/{id}', createIdParams(item));
  await getButton(page, 'Review').waitFor();
  await captureItemScreen(page, 'drafts-banner');
  await getButton(page, 'Review').click();
  await captureItemScreen(page, 'drafts');
});

test('extremes', async ({ openPhone }) => {
  const ana = await createAccount();
  const people = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      createAccount(`Maximiliana Featherstonehaugh ${index}`),
    ),
  );
  const project = await ana.createProject({ name: 'Spring Fair' }, people);
  const tags = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      ana.createTag(project, `permits and paperwork ${index}`),
    ),
  );
  const title = 'Agree the long list of safety measures with the council. '.repeat(4).slice(0, 200);
  await ana.createItem(project, {
    title,
    type: 'event',
    startAt: getRelativeDate(9, '09:00'),
    endAt: getRelativeDate(12, '18:00'),
    assigneeIds: people.map(({ id }) => id),
    tagIds: tags.map(({ id }) => id),
  });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await getItemRow(page, title).waitFor();
  await captureItemScreen(page, 'extremes-list');
  await openItem(page, title);
  await captureItemScreen(page, 'extremes-detail');
  await captureSheet(page, 'Assigned to', 'extremes-assignees');
  await getButton(page, 'Edit').click();
  await captureItemScreen(page, 'extremes-editor');
});
