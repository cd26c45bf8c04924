import { readFile } from 'node:fs/promises';

import { createAccount, getRelativeDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseImportFile, openImportExport } from '../support/transfer';

test('an imported spreadsheet appears in the item list', async ({ openPhone }) => {
  const ana = await createAccount();
  await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  await openImportExport(page, 'Spring Fair');

  await chooseImportFile(page, 'tasks.csv', 'Title;Tags\nBook the hall;venue\nPrint posters;');
  await page.getByRole('button', { name: 'Import 2 Taks' }).click();

  await expect(page.getByRole('button', { name: /^Book the hall/ })).toBeVisible();
});

test('an import asks for the order of ambiguous dates', async ({ openPhone }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  await openImportExport(page, 'Spring Fair');

  await chooseImportFile(page, 'tasks.csv', 'Title,Due\nBook the hall,03/04/2031');
  await page.getByRole('button', { name: 'Month first' }).click();
  await page.getByRole('button', { name: 'Import 1 Tak' }).click();

  await expect
    .poll(() => ana.listItems(project))
    .toMatchObject([{ dueAt: '2031-03-04T00:00:00Z' }]);
});

test('a project exports as a spreadsheet', async ({ openPhone }) => {
  const ana = await createAccount();
  await ana.createItem(await ana.createProject({ name: 'Spring Fair' }), {
    title: 'Book the hall',
  });
  const page = await openPhone(ana);
  await openImportExport(page, 'Spring Fair');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Spreadsheet (CSV)' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Book the hall,task,Open',
  );
});

test('the calendar feed lists a dated task', async ({ openPhone, request }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  await ana.createItem(project, { title: 'Book the hall', dueAt: getRelativeDate(1, '09:00') });
  const page = await openPhone(ana);
  await openImportExport(page, 'Spring Fair');

  await page.getByRole('switch', { name: 'Show in my calendar app' }).click();
  const response = await request.get(await page.getByText(/calendar\.ics$/).innerText());

  expect(await response.text()).toContain('SUMMARY:Book the hall');
});
