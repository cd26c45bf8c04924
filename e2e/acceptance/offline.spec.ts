import { getData, createIdParams } from '../../dev/demo/Account';
import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  attachFiles,
  createSharedItem,
  openItemInProject,
  pdfFile,
  sendComment,
} from '../support/items';
import { openProject } from '../support/navigation';
import {
  getRow,
  goOffline,
  goOnline,
  readStorage,
  renameItem,
  restartOffline,
} from '../support/offline';
import { closeSheet, getTitleInput, typeInQuickAdd } from '../support/planning';

async function openPhoneWithTask(openPhone) {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const item = await ana.createItem(project, { title: 'Book the hall' });
  const page = await openPhone(ana);
  await expect.poll(() => readStorage(page)).toContain(item.id);
  return { ana, project, item, page };
}

test('acceptance 9: an offline edit is pending, then syncs', async ({ openPhone }) => {
  const { ana, item, page } = await openPhoneWithTask(openPhone);
  await goOffline(page);
  await openProject(page, 'Spring Fair');

  await renameItem(page, 'Book the hall', 'Book the field');
  await expect(getRow(page, 'Book the field')).toContainText('Pending');
  await goOnline(page);

  await expect(getRow(page, 'Book the field')).not.toContainText('Pending');
  expect(await ana.getItem(item)).toMatchObject({ title: 'Book the field' });
});

test('acceptance 9: an offline edit survives a restart', async ({ openPhone }) => {
  const { ana, item, page } = await openPhoneWithTask(openPhone);
  await goOffline(page);
  await openProject(page, 'Spring Fair');
  await renameItem(page, 'Book the hall', 'Book the field');

  await restartOffline(page);
  await openProject(page, 'Spring Fair');
  await expect(getRow(page, 'Book the field')).toContainText('Pending');
  await goOnline(page);

  await expect(getRow(page, 'Book the field')).not.toContainText('Pending');
  expect(await ana.getItem(item)).toMatchObject({ title: 'Book the field' });
});

test('a project, tag, item, comment and file made offline all arrive', async ({ openPhone }) => {
  const ana = await createAccount();
  const page = await openPhone(ana);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Trip');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await typeInQuickAdd(page, 'Pack #gear');
  await page.getByRole('button', { name: 'New tag “gear”' }).click();
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect(getTitleInput(page)).toBeEmpty();
  await closeSheet(page);
  await getRow(page, 'Pack').click();
  await sendComment(page, 'Bring the tent');
  await attachFiles(page, [pdfFile]);
  await expect.poll(() => readStorage(page)).toContain(pdfFile.name);

  await restartOffline(page);
  await goOnline(page);

  await expect.poll(() => readStorage(page)).not.toContain('idempotencyKey');
  const [project] = (await getData(ana.api.GET('/projects'))).data;
  const [tag] = (await getData(ana.api.GET('/projects/{id}/tags', createIdParams(project)))).data;
  expect(await ana.listItems(project)).toMatchObject([
    { title: 'Pack', tagIds: [tag.id], commentCount: 1, attachmentCount: 1 },
  ]);
});

test('a refused edit says why and keeps its text', async ({ openPhone }) => {
  const { ana, item, page } = await openPhoneWithTask(openPhone);
  await goOffline(page);
  await openProject(page, 'Spring Fair');
  await renameItem(page, 'Book the hall', 'Book the field');
  await ana.api.DELETE('/items/{id}', createIdParams(item));

  await goOnline(page);
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(
    page.getByText('It was deleted, or you no longer have access to it.', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Book the field', { exact: true })).toBeVisible();
});

test('an item that was never opened shows its comments after an offline restart', async ({
  openPhone,
}) => {
  const { ana, luis, item } = await createSharedItem();
  await ana.createComment(item, 'Keys are in');
  const page = await openPhone(luis);
  await expect.poll(() => readStorage(page)).toContain('"kind":"comment"');
  await restartOffline(page);

  await openItemInProject(page);

  await expect(page.getByText('Keys are in')).toBeVisible();
});

test('a file that was opened before opens offline', async ({ openPhone }) => {
  const { ana, luis } = await createSharedItem();
  const [senderPage, page] = await Promise.all([openPhone(ana), openPhone(luis)]);
  await Promise.all([openItemInProject(senderPage), openItemInProject(page)]);
  await attachFiles(senderPage, [pdfFile]);
  const openFile = () =>
    Promise.all([page.waitForEvent('download'), page.getByText(pdfFile.name).click()]);
  await openFile();
  await goOffline(page);

  const [download] = await openFile();

  expect(download.suggestedFilename()).toBe(pdfFile.name);
});
