import { createAccount, createDemo, createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enterMailedCode, pressButton } from '../support/projects';
import { captureScreen, waitUntilSnackbarHides } from '../support/screenshots';
import { createIdParams } from '../../dev/demo/Account';

test('sign-in and sign-up', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createUniqueEmail();

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await captureScreen(page, 'accounts/sign-in');
  await pressButton(page, 'Continue');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts/password-error');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'accounts/sign-up');
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code digit' }).first().waitFor();
  await page.keyboard.type('000000', { delay: 50 });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'accounts/code-error');

  await enterMailedCode(page, email);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'accounts/profile-setup');
});

test('password reset and account deletion', async ({ openPhone }) => {
  const { email } = await createAccount();
  const page = await openPhone();

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Forgot your password?');
  await enterMailedCode(page, email);
  const passwordInput = page.getByLabel('New password', { exact: true });
  await passwordInput.waitFor();
  await captureScreen(page, 'accounts/password-reset');
  await passwordInput.fill('a brand new password');
  await pressButton(page, 'Save password');
  await waitUntilSnackbarHides(page, 'Password saved');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'accounts/delete-account-dialog');
});

test('settings', async ({ openPhone }) => {
  const { ana } = await createDemo();
  await ana.api.PATCH('/me', { body: { timeZone: 'Europe/Lisbon' } });
  const page = await openPhone(ana);

  await pressButton(page, 'Settings');
  await captureScreen(page, 'accounts/settings');
  await pressButton(page, /^Password/);
  await captureScreen(page, 'accounts/password-sheet');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'accounts/time-zone');
  await pressButton(page, 'Back');

  await pressButton(page, 'Deleted projects');
  await expect(page.getByText('No deleted projects')).toBeVisible();
  await captureScreen(page, 'accounts/deleted-projects-empty');
  await pressButton(page, 'Back');
  await ana.api.DELETE(
    '/projects/{id}',
    createIdParams(await ana.createProject({ name: 'Winter market' })),
  );
  await pressButton(page, 'Deleted projects');
  await expect(page.getByRole('button', { name: 'Restore Winter market' })).toBeVisible();
  await captureScreen(page, 'accounts/deleted-projects');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'accounts/delete-account');
  await pressButton(page, 'Transfer Spring Fair');
  await captureScreen(page, 'accounts/transfer-sheet');
});
