import { createIdParams } from '../../dev/demo/Account';
import { getPreviewUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createSharedItem, getButton, getItemRow, openNewItemEditor } from '../support/items';
import { openProject } from '../support/navigation';
import { readStorage } from '../support/offline';
import { typeInQuickAdd } from '../support/planning';

test('quick add’s text is offered after its project is deleted', async ({ openPhone }) => {
  const { ana, luis, project } = await createSharedItem();
  const page = await openPhone(luis);
  await openProject(page, 'Spring Fair');
  await typeInQuickAdd(page, 'Hire a van');

  await ana.api.DELETE('/projects/{id}', createIdParams(project));

  await getButton(page, 'Back to projects').click();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Hire a van')).toBeVisible();
});

test('a new item is continued and saved after a restart', async ({ openPhone }) => {
  const { ana } = await createSharedItem();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openNewItemEditor(page, 'Task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Hire a van');
  await expect.poll(() => readStorage(page)).toContain('Hire a van');

  await page.goto(getPreviewUrl());
  await getButton(page, 'Review').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await getButton(page, 'Back').click();
  await openProject(page, 'Spring Fair');
  await expect(getItemRow(page, 'Hire a van')).toBeVisible();
});
