import { createAccount, createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/navigation';
import { enterMailedCode, pressButton, signUp } from '../support/projects';

test('acceptance 1: a new account starts empty, with a way to create a project', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await signUp(page, createUniqueEmail(), 'Sam Reed');

  await expect(page.getByText('No projects yet — create one')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create project' })).toBeVisible();
});

test('a forgotten password is replaced through a mailed code', async ({ openPhone }) => {
  const ana = await createAccount();
  const page = await openPhone();

  await page.getByRole('textbox', { name: 'Email' }).fill(ana.email);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Forgot your password?');
  await enterMailedCode(page, ana.email);
  await page.getByLabel('New password', { exact: true }).fill('a brand new password');
  await pressButton(page, 'Save password');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await signIn(page, { email: ana.email, password: 'a brand new password' });

  await expect(page.getByText('No projects yet — create one')).toBeVisible();
});

test('an owner transfers their project and then deletes their account', async ({ openPhone }) => {
  const ana = await createAccount();
  const luis = await createAccount('Luis Ortega');
  await ana.createProject({ name: 'Spring Fair' }, [luis]);
  const page = await openPhone(ana);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Transfer Spring Fair');
  await pressButton(page, /Luis Ortega/);
  await pressButton(page, 'Transfer');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  const { data: projects } = await luis.api.GET('/projects');
  expect(projects.data).toMatchObject([{ name: 'Spring Fair', role: 'owner', memberCount: 1 }]);
});
