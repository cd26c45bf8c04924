import { createAccount, createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openProject, openTab } from '../support/navigation';
import { chooseFromProjectMenu, pressButton, signUp } from '../support/projects';

async function createSharedProject() {
  const ana = await createAccount();
  const luis = await createAccount('Luis Ortega');
  const project = await ana.createProject({ name: 'Spring Fair' }, [luis]);
  return { ana, luis, project };
}

test('acceptance 2: a new private project appears with the owner role and 0 items', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());

  await pressButton(page, 'Create project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring Fair');
  await page.getByRole('radio', { name: 'Private' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Private · 1 person').first()).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Spring Fair, Owner, 0 items', exact: true }),
  ).toBeVisible();
});

test('acceptance 3: an invitee signs up, accepts, and has no assigned items', async ({
  openPhone,
}) => {
  const ana = await createAccount();
  await ana.createProject({ name: 'Spring Fair' });
  const samEmail = createUniqueEmail();
  const ownerPage = await openPhone(ana);
  const inviteePage = await openPhone();

  await openProject(ownerPage, 'Spring Fair');
  await openTab(ownerPage, 'People');
  await pressButton(ownerPage, 'Invite');
  await ownerPage.getByRole('textbox', { name: 'Email addresses' }).fill(samEmail);
  await pressButton(ownerPage, 'Send invitations');
  await expect(ownerPage.getByText('Invited', { exact: true })).toBeVisible();
  await signUp(inviteePage, samEmail, 'Sam Reed');
  await pressButton(inviteePage, 'Accept');

  await expect(inviteePage.getByRole('button', { name: 'Spring Fair, Contributor' })).toBeVisible();
  await expect(ownerPage.getByRole('group', { name: 'Sam Reed' })).toContainText(
    /0 tasks.*0 events.*0 notes/,
  );
});

test('acceptance 5: an unassigned task is hidden until the project is transparent', async ({
  openPhone,
}) => {
  const { ana, luis, project } = await createSharedProject();
  await ana.createItem(project, { title: 'Book the hall' });
  await ana.createItem(project, { title: 'Print the posters', assigneeIds: [luis.id] });
  const ownerPage = await openPhone(ana);
  const contributorPage = await openPhone(luis);
  await openProject(contributorPage, 'Spring Fair');
  await expect(contributorPage.getByText('Print the posters')).toBeVisible();
  await expect(contributorPage.getByText('Book the hall')).toBeHidden();

  await openProject(ownerPage, 'Spring Fair');
  await chooseFromProjectMenu(ownerPage, 'Edit project');
  await ownerPage.getByRole('radio', { name: 'Transparent' }).click();
  await pressButton(ownerPage, 'Save');
  await expect(ownerPage.getByText('This reveals 1 Tak')).toBeVisible();
  await pressButton(ownerPage, 'Make transparent');

  await expect(contributorPage.getByText('Book the hall')).toBeVisible();
});

test('a removed contributor loses the project that they have open', async ({ openPhone }) => {
  const { ana, luis } = await createSharedProject();
  const ownerPage = await openPhone(ana);
  const contributorPage = await openPhone(luis);
  await openProject(contributorPage, 'Spring Fair');

  await openProject(ownerPage, 'Spring Fair');
  await openTab(ownerPage, 'People');
  await pressButton(ownerPage, 'Manage Luis Ortega');
  await pressButton(ownerPage, 'Remove from project');
  await pressButton(ownerPage, 'Remove');

  await expect(contributorPage.getByText('This project isn’t available')).toBeVisible();
});

test('a contributor leaves a project', async ({ openPhone }) => {
  const { luis } = await createSharedProject();
  const page = await openPhone(luis);

  await openProject(page, 'Spring Fair');
  await chooseFromProjectMenu(page, 'Leave project');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave project' }).click();

  await expect(page.getByText('No projects yet — create one')).toBeVisible();
});

test('a deletion that ends after Back leaves the current screen open', async ({ openPhone }) => {
  const { ana, project } = await createSharedProject();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  const stalledRoutes = [];
  await page.route(`**/projects/${project.id}`, (route) =>
    route.request().method() === 'DELETE' ? stalledRoutes.push(route) : route.continue(),
  );
  await chooseFromProjectMenu(page, 'Delete project');
  await pressButton(page, 'Delete');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await pressButton(page, 'Close menu');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');

  await stalledRoutes[0].continue();

  await expect(page.getByText('Deleted “Spring Fair”.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a deleted project is restored from Settings', async ({ openPhone }) => {
  const { ana } = await createSharedProject();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await chooseFromProjectMenu(page, 'Delete project');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No projects yet — create one')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Deleted projects');
  await pressButton(page, 'Restore Spring Fair');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Spring Fair, Owner' })).toBeVisible();
});
