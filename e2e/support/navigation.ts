import { expect, type Page } from '@playwright/test';

export async function signIn(page: Page, account: { email: string; password: string }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Opens a project from the Projects tab. */
export async function openProject(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('tab', { name: 'Items' })).toBeVisible();
}
