import { createDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { chooseImportFile, openImportExport } from '../support/transfer';

const spreadsheet = `Title,Due,Assignee,Tags,Status
Hire the generator,03/04/2031,Luis Ortega,equipment,
Collect the raffle prizes,after Easter,Sam,,
,05/04/2031,,,
Print the programme,10/04/2031,Marta Kim,,Done`;

test('import and export', async ({ openPhone }) => {
  const page = await openPhone((await createDemo()).ana);
  await openImportExport(page, 'Spring Fair');
  await captureScreen(page, 'transfer/menu');

  await page.getByRole('switch', { name: 'Show in my calendar app' }).click();
  await page.getByText('Reset link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer/feed');

  await chooseImportFile(page, 'prices.csv', 'Price,Colour\n1,red');
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await captureScreen(page, 'transfer/preview-refused');

  await page.getByRole('button', { name: 'Choose another file' }).click();
  await chooseImportFile(page, 'Fair jobs.csv', spreadsheet);
  await expect(page.getByText('Which comes first')).toBeVisible();
  await captureScreen(page, 'transfer/preview-date-order');

  await page.getByRole('button', { name: 'Day first' }).click();
  await expect(page.getByText('3 Taks to add')).toBeVisible();
  await captureScreen(page, 'transfer/preview');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Import 3 Taks' }).click();
  await captureScreen(page, 'transfer/preview-failed');

  await page.getByRole('button', { name: 'Back' }).last().click();
  await captureScreen(page, 'transfer/offline');
});
