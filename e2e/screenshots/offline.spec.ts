import { expect, test } from '../support/fixtures';
import {
  attachFiles,
  confirmDialog,
  createPhoto,
  createSharedItem,
  getButton,
  openItemInProject,
} from '../support/items';
import { goOffline, readStorage } from '../support/offline';
import { captureScreen, waitUntilSnackbarHides } from '../support/screenshots';

test('details that are not cached', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  const senderPage = await openPhone(ana);
  await openItemInProject(senderPage);
  await attachFiles(senderPage, [await createPhoto(senderPage, 'Hall.png')]);
  await expect.poll(async () => (await ana.getItem(item)).attachmentCount).toBe(1);
  const page = await openPhone(luis);
  await page.route('**/comments', (route) => route.fulfill({ status: 500 }));
  await ana.createComment(item, 'Keys are in');
  await expect.poll(() => readStorage(page)).toContain('"commentCount":1');
  await expect.poll(() => readStorage(page)).toContain('Hall.png');
  await goOffline(page);
  await page.unrouteAll();

  await openItemInProject(page);
  await page.getByText('1 comment will load').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync/detail-not-cached');
  await getButton(page, 'View Hall.png').click();
  await captureScreen(page, 'sync/photo-not-cached');
});

test('a deletion that is queued', async ({ openPhone }) => {
  const { ana } = await createSharedItem();
  const page = await openPhone(ana);
  await openItemInProject(page);
  await goOffline(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete task').click();
  await confirmDialog(page, 'Delete');
  await waitUntilSnackbarHides(page, 'Deleted');

  await getButton(page, 'Project menu').click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await getButton(page, 'Restore Book the hall').waitFor();
  await captureScreen(page, 'sync/deleted-pending');
});
