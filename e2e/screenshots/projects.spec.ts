import { createAccount, createDemo, createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openProject, openTab, signIn } from '../support/navigation';
import { chooseFromProjectMenu, pressButton } from '../support/projects';
import { captureScreen, waitUntilSnackbarHides } from '../support/screenshots';

test('projects, their menu and tags', async ({ openPhone }) => {
  const page = await openPhone((await createDemo()).ana);
  await expect(page.getByText('Website launch')).toBeVisible();
  await captureScreen(page, 'projects/list');

  await openProject(page, 'Spring Fair');
  await pressButton(page, 'Project menu');
  await captureScreen(page, 'projects/menu');
  await pressButton(page, 'Edit project');
  await captureScreen(page, 'projects/form');
  await page.getByRole('radio', { name: 'Transparent' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'projects/transparency-dialog');
  await pressButton(page, 'Make transparent');

  await chooseFromProjectMenu(page, 'Tags');
  await captureScreen(page, 'projects/tags');
  await pressButton(page, 'venue');
  await captureScreen(page, 'projects/tag-sheet');
});

test('loading, error, empty, offline and pending', async ({ openPhone }) => {
  const page = await openPhone();
  const stalledRoutes = [];
  await page.route('**/api/v1/projects', (route) => stalledRoutes.push(route));
  await signIn(page, await createAccount());
  await captureScreen(page, 'projects/list-loading');

  await page.route('**/api/v1/projects', (route) => route.abort());
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await expect(page.getByText('Your projects didn’t load')).toBeVisible();
  await captureScreen(page, 'projects/list-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'projects/list-empty-offline');

  await pressButton(page, 'Create project');
  await pressButton(page, 'Save');
  await captureScreen(page, 'projects/form-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden party');
  await pressButton(page, 'Save');
  await openTab(page, 'People');
  await captureScreen(page, 'people/alone-offline');
  await chooseFromProjectMenu(page, 'Tags');
  await captureScreen(page, 'projects/tags-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'projects/list-pending');
});

test('people, as the owner', async ({ openPhone }) => {
  const page = await openPhone((await createDemo()).ana);
  await openProject(page, 'Spring Fair');
  await openTab(page, 'People');
  await expect(page.getByRole('group', { name: 'Luis Ortega' })).toContainText(/\d+ tasks/);
  await captureScreen(page, 'people/list');

  await pressButton(page, 'Invite');
  await captureScreen(page, 'people/invite');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('kim@example.com, lee');
  await pressButton(page, 'Send invitations');
  await captureScreen(page, 'people/invite-error');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('kim@example.com');
  await pressButton(page, 'Send invitations');
  await waitUntilSnackbarHides(page, 'Invited kim@example.com.');
  await pressButton(page, 'Manage invitation to kim@example.com');
  await captureScreen(page, 'people/invitation-menu');
  await pressButton(page, 'Revoke invitation');
  await waitUntilSnackbarHides(page, 'Revoked the invitation');
  await captureScreen(page, 'people/invitees');

  await pressButton(page, 'Manage Diego Ruiz');
  const integrationsSwitch = page.getByRole('switch', { name: 'Install integrations' });
  // A click on a control that is still off-screen makes Playwright scroll the sheet's container.
  await expect(integrationsSwitch).toBeInViewport({ ratio: 1 });
  await integrationsSwitch.click();
  await captureScreen(page, 'people/member-sheet');
  await pressButton(page, 'Remove from project');
  await captureScreen(page, 'people/removal-sheet');
});

test('a contributor with long names', async ({ openPhone }) => {
  const owner = await createAccount(
    'María de los Ángeles Fernández de Córdoba y Wolfeschlegelsteinhausen',
  );
  const luis = await createAccount('Luis Ortega');
  const name = 'The annual neighbourhood spring fair, raffle and charity auction of the parish';
  const project = await owner.createProject({ name, description: `${name}. `.repeat(4) }, [luis]);
  await owner.invite(project, createUniqueEmail('someone.with.a.very.long.address'));
  await owner.invite(await owner.createProject({ name: 'Choir' }), luis.email);
  const page = await openPhone(luis);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await captureScreen(page, 'projects/list-invitation');
  await openProject(page, name);
  await openTab(page, 'People');
  await captureScreen(page, 'people/contributor');
  await pressButton(page, 'Project menu');
  await captureScreen(page, 'projects/menu-contributor');
  await pressButton(page, 'Leave project');
  await captureScreen(page, 'people/leave');
});
