import { createIdParams } from '../../dev/demo/Account';
import { createAccount } from '../support/accounts';
import { getPreviewUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openProject, openTab } from '../support/navigation';
import { enablePush, getDeviceAlert, getRow, readStorage, renameItem } from '../support/offline';

async function createTeam(visibility = 'transparent') {
  const [ana, luis] = await Promise.all([createAccount(), createAccount('Luis Ortega')]);
  const project = await ana.createProject({ name: 'Spring Fair', visibility }, [luis]);
  const item = await ana.createItem(project, { title: 'Book the hall' });
  return { ana, luis, project, item };
}

test('acceptance 4: an assignment alerts the contributor and counts on People', async ({
  openPhone,
}) => {
  const { ana, luis, project, item } = await createTeam('private');
  const [ownerPage, contributorPage] = [await openPhone(ana), await openPhone(luis)];
  await enablePush(contributorPage);
  await ownerPage.goto(`${getPreviewUrl()}/projects/${project.id}/items/${item.id}`);

  await ownerPage.getByRole('button', { name: 'Assign people' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Luis Ortega' }).click();
  await ownerPage.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(getDeviceAlert(contributorPage)).toContainText('Book the hall');
  await getDeviceAlert(contributorPage).getByRole('button').click();
  await expect(contributorPage.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  await contributorPage.getByRole('button', { name: 'Back', exact: true }).click();
  await openProject(contributorPage, 'Spring Fair');
  await openTab(contributorPage, 'People');
  await expect(contributorPage.getByText('1 task', { exact: true })).toBeVisible();
});

test('an edit appears on another phone without a list page being refetched', async ({
  openPhone,
}) => {
  const { ana, luis } = await createTeam();
  const [ownerPage, contributorPage] = [await openPhone(ana), await openPhone(luis)];
  await openProject(ownerPage, 'Spring Fair');
  await openProject(contributorPage, 'Spring Fair');
  await expect(getRow(contributorPage, 'Book the hall')).toBeVisible();
  const requestedUrls: string[] = [];
  contributorPage.on('request', (request) => requestedUrls.push(request.url()));

  await renameItem(ownerPage, 'Book the hall', 'Book the field');

  await expect(getRow(contributorPage, 'Book the field')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/items?'))).toEqual([]);
});

const accessChanges = {
  'the project becomes private': ({ ana, project }) =>
    ana.api.PATCH('/projects/{id}', {
      ...createIdParams(project),
      body: { visibility: 'private' },
    }),
  'the member is removed': ({ ana, luis, project }) =>
    ana.api.DELETE('/projects/{id}/members/{userId}', {
      params: { path: { id: project.id, userId: luis.id } },
    }),
};

for (const [name, changeAccess] of Object.entries(accessChanges)) {
  test(`an item leaves the screen and the storage when ${name}`, async ({ openPhone }) => {
    const team = await createTeam();
    const page = await openPhone(team.luis);
    await openProject(page, 'Spring Fair');
    await expect.poll(() => readStorage(page)).toContain('Book the hall');

    await changeAccess(team);

    await expect(getRow(page, 'Book the hall')).toBeHidden();
    await expect.poll(() => readStorage(page)).not.toContain('Book the hall');
  });
}

test('a reminder alerts once, and its Done button completes the task', async ({ openPhone }) => {
  const { ana, item } = await createTeam();
  const page = await openPhone(ana);
  await enablePush(page);
  const shownAlerts: string[] = [];
  page.on('console', (message) => {
    if (message.text().startsWith('[push]')) shownAlerts.push(message.text());
  });
  await openTab(page, 'Inbox');

  const body = { fireAt: new Date(Date.now() + 5000).toISOString() };
  await ana.api.POST('/items/{id}/reminders', { ...createIdParams(item), body });
  await expect(page.getByRole('button', { name: /^Unread, Reminder Book the hall/ })).toBeVisible();
  await getDeviceAlert(page).getByRole('button', { name: 'Done' }).click();

  await expect.poll(() => ana.getItem(item)).toMatchObject({ status: 'completed' });
  expect(shownAlerts).toHaveLength(1);
});
