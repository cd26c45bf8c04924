import { readFile } from 'node:fs/promises';

import { getData, createIdParams } from '../../dev/demo/Account';
import { getRelativeDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  attachFiles,
  confirmDialog,
  createPhoto,
  createSharedItem,
  getButton,
  openItemInProject,
  pdfFile,
  sendComment,
} from '../support/items';

test('a comment, its edit and its deletion reach the other phone', async ({ openPhone }) => {
  const { ana, luis } = await createSharedItem();
  const [authorPage, readerPage] = await Promise.all([openPhone(ana), openPhone(luis)]);
  await Promise.all([openItemInProject(authorPage), openItemInProject(readerPage)]);
  const menuButton = getButton(authorPage, 'Options for Ana Moreno’s comment');

  await sendComment(authorPage, 'Keys at noon');
  await expect(readerPage.getByText('Keys at noon')).toBeVisible();

  await menuButton.click();
  await getButton(authorPage, 'Edit comment').click();
  await authorPage.getByRole('textbox', { name: 'Comment', exact: true }).fill('Keys at one');
  await getButton(authorPage, 'Save').click();
  await expect(readerPage.getByText('Keys at one')).toBeVisible();

  await menuButton.click();
  await getButton(authorPage, 'Delete comment').click();
  await confirmDialog(authorPage, 'Delete');
  await expect(readerPage.getByText('Keys at one')).toBeHidden();
});

test('a mention alerts the person picked', async ({ openPhone }) => {
  const { ana, luis } = await createSharedItem();
  const page = await openPhone(ana);
  await openItemInProject(page);
  const composer = page.getByRole('textbox', { name: 'Write a comment' });

  await composer.pressSequentially('Thanks @lu');
  await getButton(page, 'Mention Luis Ortega').click();
  await expect(composer).toHaveValue('Thanks @Luis Ortega ');
  await getButton(page, 'Send').click();

  await expect
    .poll(async () => (await getData(luis.api.GET('/notifications'))).data.map(({ kind }) => kind))
    .toContain('mentioned');
});

test('the thread shows who changed the status', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  const page = await openPhone(ana);
  await openItemInProject(page);

  await luis.updateItem(item, { status: 'completed' });

  await expect(page.getByText('Luis Ortega completed this')).toBeVisible();
});

test('five typed lines and Send fit above a keyboard on a small phone', async ({ openPhone }) => {
  const keyboardHeight = 280;
  const { ana, luis, item } = await createSharedItem();
  for (let number = 1; number <= 20; number++) await luis.createComment(item, `Comment ${number}`);
  const page = await openPhone(ana);
  await openItemInProject(page);
  await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });
  const composer = page.getByRole('textbox', { name: 'Write a comment' });

  await composer.fill('one\ntwo\nthree\nfour\nfive');

  await expect(composer).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
});

test('a file comes back with the same name and bytes', async ({ openPhone }) => {
  const { ana, luis } = await createSharedItem();
  const [senderPage, readerPage] = await Promise.all([openPhone(ana), openPhone(luis)]);
  await Promise.all([openItemInProject(senderPage), openItemInProject(readerPage)]);
  await attachFiles(senderPage, [pdfFile]);

  const pendingDownload = readerPage.waitForEvent('download');
  await readerPage.getByText(pdfFile.name).click();
  const download = await pendingDownload;

  expect(download.suggestedFilename()).toBe(pdfFile.name);
  expect(await readFile(await download.path())).toEqual(pdfFile.buffer);
});

test('a photo opens in the viewer and is deleted there', async ({ openPhone }) => {
  const { ana, item } = await createSharedItem();
  const getAttachmentCount = async () => (await ana.getItem(item)).attachmentCount;
  const page = await openPhone(ana);
  await openItemInProject(page);
  await attachFiles(page, [await createPhoto(page, 'hall.png')]);
  await expect.poll(getAttachmentCount).toBe(1);

  await getButton(page, 'View hall.png').click();
  await expect(page.getByRole('img', { name: 'hall.png' })).toHaveJSProperty('naturalWidth', 1200);
  await getButton(page, 'Options for hall.png').click();
  await getButton(page, 'Delete file').click();
  await confirmDialog(page, 'Delete');

  await expect.poll(getAttachmentCount).toBe(0);
});

test('a reminder for the assignees moves with the date', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem({ dueAt: getRelativeDate(3, '17:00') });
  const page = await openPhone(ana);
  await openItemInProject(page);
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('radio', { name: 'Assignees' }).click();
  await page.getByRole('button', { name: '1 hour before' }).click();

  await page.getByRole('button', { name: 'Date:' }).click();
  await getButton(page, 'Tomorrow').click();

  await expect(page.getByText('Tomorrow, 16:00')).toBeVisible();
  await expect
    .poll(async () => {
      const { data } = await getData(luis.api.GET('/items/{id}/reminders', createIdParams(item)));
      return data.map(({ fireAt, recipientIds }) => [Date.parse(fireAt), recipientIds]);
    })
    .toEqual([[Date.parse(getRelativeDate(1, '16:00')), [luis.id]]]);
});
